import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, type NativeScrollEvent } from 'react-native';
import type { ChatMessage, Show } from '../../api/schema';
import { useMessageMenu } from '../../hooks/chat/useMessageMenu';
import { useMutedUntil } from '../../hooks/community/useMute';
import { useBlockedUsers } from '../../hooks/profile/useBlockedUsers';
import { useProfile } from '../../hooks/profile/useProfile';
import { useCanManageShow } from '../../hooks/shows/useShows';
import { useStore } from '../../hooks/useStore';
import type { ChatRoom } from '../../services/ChatRoom';
import { radii, spacing } from '../../styles';
import { Button, Column } from '../ui';
import { ChatPlaceholder } from './ChatPlaceholder';
import { MessageRow } from './MessageRow';
import { OutgoingMessageRow } from './OutgoingMessageRow';

/** Within this distance of the latest message, the list follows new ones. */
const AUTOSCROLL_DISTANCE = 120;

interface ChatListProps {
  show: Show;
  room: ChatRoom;
  /** Receives the text of a failed message that the user takes back to edit. */
  onEditText(text: string): void;
}

/** The messages, anchored to the bottom edge so that the latest stays above the keyboard. */
export function ChatList({ show, room, onEditText }: ChatListProps) {
  const { history, historyStatus, olderPageStatus, outbox, isScrolledUp } = useStore(room.state);
  const viewerId = useProfile().id;
  const canRemove = useCanManageShow(show);
  const canSend = !useMutedUntil() && show.state === 'live';
  const showMenu = useMessageMenu(room, canRemove);
  const listRef = useRef<FlatList<ChatMessage>>(null);

  // The server omits blocked users. This hides their messages from before the block.
  const blockedIds = new Set(useBlockedUsers().data?.pages.flatMap(page => page.items.map(({ id }) => id)));
  const messages = history.messages.filter(({ author }) => !author || !blockedIds.has(author.id)).reverse();

  const latestOutgoingKey = outbox[outbox.length - 1]?.idempotencyKey;
  useEffect(() => {
    if (latestOutgoingKey) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [latestOutgoingKey]);

  if (messages.length === 0 && outbox.length === 0) {
    return (
      <ChatPlaceholder showState={show.state} status={historyStatus} onRetry={() => room.reloadHistory()} />
    );
  }

  // onEndReached is unsuitable: it fires once per content length, possibly before the user has scrolled.
  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const isAwayFromLatest = contentOffset.y > AUTOSCROLL_DISTANCE;
    const isNearOldest = contentOffset.y + 2 * layoutMeasurement.height >= contentSize.height;
    room.setIsScrolledUp(isAwayFromLatest);
    if (isAwayFromLatest && isNearOldest && olderPageStatus === 'idle') void room.loadOlderMessages();
  }

  const outgoingRows = outbox.map(message => (
    <OutgoingMessageRow
      key={message.idempotencyKey}
      message={message}
      canResend={canSend}
      onRetry={() => room.deliverMessage(message)}
      onEdit={() => {
        room.removeFromOutbox([message]);
        onEditText(message.text);
      }}
    />
  ));

  return (
    <Column fill>
      <FlatList
        ref={listRef}
        aria-label="Chat messages"
        inverted
        data={messages}
        renderItem={({ item, index }) => {
          const isOwn = item.author?.id === viewerId;
          return (
            <MessageRow
              message={item}
              isOwn={isOwn}
              isFromHost={item.author !== undefined && item.author.id === show.host?.id}
              isFirstInGroup={!item.author || item.author.id !== messages[index + 1]?.author?.id}
              onShowMenu={isOwn && !canRemove ? undefined : showMenu}
            />
          );
        }}
        ListHeaderComponent={<Column>{outgoingRows}</Column>}
        ListFooterComponent={
          history.hasOlderMessages ? (
            <Button
              label={olderPageStatus === 'failed' ? "Couldn't load more. Retry" : 'Load earlier messages'}
              variant="plain"
              busy={olderPageStatus === 'loading'}
              onPress={() => room.loadOlderMessages()}
            />
          ) : null
        }
        onScroll={event => handleScroll(event.nativeEvent)}
        scrollEventThrottle={100}
        maintainVisibleContentPosition={isScrolledUp ? { minIndexForVisible: 0 } : undefined}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      {isScrolledUp && (
        <Button
          label="Jump to latest"
          icon={ArrowDownIcon}
          size="small"
          onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
          style={styles.jumpButton}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  jumpButton: { position: 'absolute', bottom: spacing.md, alignSelf: 'center', borderRadius: radii.round },
});
