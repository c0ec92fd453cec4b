import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { StyleSheet } from 'react-native';
import type { ShowState } from '../../api/schema';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ChatState } from '../../services/ChatRoom';
import { radii, spacing } from '../../styles';
import { Button, Column, IconTile, Row, Skeleton, SkeletonCircle, SkeletonGroup, Text } from '../ui';

const SKELETON_WIDTHS = ['45%', '70%', '58%'] as const;

const emptyMessages: Record<ShowState, string> = {
  scheduled: 'Chat opens when the show goes live.',
  live: 'No messages yet. Get it started.',
  ended: 'Nobody chatted during this show.',
};

export function SkeletonChatBubbles() {
  return SKELETON_WIDTHS.map(width => (
    <Row key={width} gap="sm" align="flex-end">
      <SkeletonCircle size={28} />
      <Skeleton height={54} width={width} radius={radii.card} />
    </Row>
  ));
}

interface ChatPlaceholderProps {
  showState: ShowState;
  status: ChatState['historyStatus'];
  onRetry(): void;
}

/** Takes the place of a chat that has no messages to show. */
export function ChatPlaceholder({ showState, status, onRetry }: ChatPlaceholderProps) {
  const isOnline = useIsOnline();
  if (status === 'loading' && isOnline) {
    return (
      <SkeletonGroup style={styles.skeleton}>
        <SkeletonChatBubbles />
      </SkeletonGroup>
    );
  }
  const failureMessage = isOnline ? "Chat didn't load." : 'Chat will load as soon as you reconnect.';
  return (
    <Column fill align="center" justify="center" gap="md" style={styles.container}>
      <IconTile icon={ChatsCircleIcon} color="accent" size={56} />
      <Text color="muted" align="center">
        {status === 'loaded' ? emptyMessages[showState] : failureMessage}
      </Text>
      {status === 'failed' && (
        <Button label="Retry" variant="secondary" size="small" requiresNetwork onPress={onRetry} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end', padding: spacing.gutter },
  container: { padding: spacing.gutter, overflow: 'hidden' },
});
