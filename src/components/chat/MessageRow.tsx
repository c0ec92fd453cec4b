import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChatMessage } from '../../api/schema';
import { spacing } from '../../styles';
import { UserAvatar } from '../profile/UserAvatar';
import { getDisplayName, UserBadge } from '../profile/UserLabel';
import { Badge, Row, Text } from '../ui';
import { ChatBubble } from './ChatBubble';

const AVATAR_SIZE = 28;

interface MessageRowProps {
  message: ChatMessage;
  isOwn: boolean;
  isFromHost: boolean;
  /** The previous message has another author. */
  isFirstInGroup: boolean;
  onShowMenu?(message: ChatMessage): void;
}

export const MessageRow = memo(function MessageRow({
  message,
  isOwn,
  isFromHost,
  isFirstInGroup,
  onShowMenu,
}: MessageRowProps) {
  const { author } = message;
  const showsAuthor = isFirstInGroup && !isOwn;
  const header = showsAuthor && (
    <Row gap="sm">
      <Text variant="captionStrong" color="muted" numberOfLines={1} style={styles.handle}>
        {getDisplayName(author)}
      </Text>
      {isFromHost ? (
        <Badge label="Host" color="accentText" />
      ) : (
        author && author.role !== 'fan' && <UserBadge user={author} />
      )}
    </Row>
  );
  return (
    <Row
      gap="sm"
      align="flex-end"
      justify={isOwn ? 'flex-end' : 'flex-start'}
      style={isFirstInGroup ? styles.firstInGroup : styles.continued}
    >
      <View style={styles.avatar}>{showsAuthor && <UserAvatar user={author} size={AVATAR_SIZE} />}</View>
      <ChatBubble
        text={message.text}
        isOwn={isOwn}
        header={header}
        onLongPress={onShowMenu && (() => onShowMenu(message))}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  firstInGroup: { paddingTop: spacing.sm },
  continued: { paddingTop: spacing.xxs },
  avatar: { width: AVATAR_SIZE },
  handle: { flexShrink: 1 },
});
