import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { formatCount, formatNumber } from '../../utils/text';
import { Icon, Row, Text } from '../ui';

export function formatReplyCount(count: number): string {
  return formatCount(count, 'reply', 'replies');
}

export function ReplyCount({ count }: { count: number }) {
  return (
    <Row gap="xs">
      <Icon source={ChatCircleIcon} size={16} color="muted" weight="bold" />
      <Text variant="captionStrong" color="muted" tabular aria-label={formatReplyCount(count)}>
        {formatNumber(count)}
      </Text>
    </Row>
  );
}
