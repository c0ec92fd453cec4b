import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { Icon, Row, Text } from '../ui';

export function UnlockLabel() {
  return (
    <Row gap="xs">
      <Icon source={LockKeyIcon} size={16} color="coin" weight="fill" />
      <Text variant="captionStrong" color="coin">
        Unlock with Premium
      </Text>
    </Row>
  );
}
