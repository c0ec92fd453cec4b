import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { inputRules } from '../../api/inputRules';
import { formatCount } from '../../utils/text';
import { Icon, Row, Text } from '../ui';

export function StarRating({ stars }: { stars: number }) {
  if (stars === 0) {
    return (
      <Text variant="caption" color="muted">
        Unrated
      </Text>
    );
  }
  return (
    <Row gap="xxs" accessible role="img" aria-label={formatCount(stars, 'star')}>
      {Array.from({ length: inputRules.ProspectInput.stars.maximum }, (_, index) => (
        <Icon
          key={index}
          source={StarIcon}
          size={16}
          color={index < stars ? 'coin' : 'muted'}
          weight={index < stars ? 'fill' : 'regular'}
          highContrast
        />
      ))}
    </Row>
  );
}
