import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { CaretDoubleDownIcon } from 'phosphor-react-native/src/icons/CaretDoubleDown';
import { CaretDoubleUpIcon } from 'phosphor-react-native/src/icons/CaretDoubleUp';
import { useEffect, useMemo, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import type { Reply, Thread } from '../../api/schema';
import { useReplyMenu } from '../../hooks/community/usePostMenu';
import type { Replies } from '../../hooks/community/useReplies';
import { useBlockedUsers } from '../../hooks/profile/useBlockedUsers';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing, useTheme } from '../../styles';
import { Button, Column, IconButton, Text } from '../ui';
import { OpeningPost } from './OpeningPost';
import { ReplyRow } from './ReplyRow';

/** The distance from an end of the list, in screen heights, at which the next page loads. */
const PREFETCH_THRESHOLD = 2;

function isReply(post: Thread | Reply): post is Reply {
  return 'threadId' in post;
}

function hasScreenfulBelow({ contentSize, contentOffset, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y > 2 * layoutMeasurement.height;
}

/** Checks for a block, because a reply count can also be ahead of the list while both reload. */
function BlockedRepliesNote() {
  if (!useBlockedUsers().data?.pages[0]?.items.length) return null;
  return (
    <Text variant="caption" color="muted" align="center" style={styles.footer}>
      Replies from fans you blocked are hidden.
    </Text>
  );
}

interface ReplyListProps {
  thread: Thread;
  replies: Replies;
  onQuote(reply: Reply): void;
}

/** The opening post and the replies. Give it a `key` that changes with `replies.anchor`. */
export function ReplyList({ thread, replies, onQuote }: ReplyListProps) {
  const { query, anchor, scrollRequestCount } = replies;
  const { data, hasPreviousPage, hasNextPage } = query;
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const listRef = useRef<FlashListRef<Thread | Reply>>(null);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const showReplyMenu = useReplyMenu(onQuote);
  const refreshControl = usePullToRefresh(replies.refreshThread);

  // The opening post is a row, not a header, so that the list holds its position when the first page arrives.
  const posts = useMemo(() => {
    const loadedReplies = data?.pages.flatMap(page => page.items) ?? [];
    return hasPreviousPage ? loadedReplies : [thread, ...loadedReplies];
  }, [data, hasPreviousPage, thread]);

  const hasUnlistedReplies =
    !hasPreviousPage && !hasNextPage && posts.filter(isReply).length < thread.replyCount;

  useEffect(() => {
    if (scrollRequestCount > 0) listRef.current?.scrollToEnd();
  }, [scrollRequestCount]);

  function loadPreviousPage() {
    if (hasPreviousPage && !query.isFetchingPreviousPage) void query.fetchPreviousPage();
  }

  function loadNextPage() {
    if (hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={posts}
        keyExtractor={post => post.id}
        getItemType={post => (isReply(post) ? 'reply' : 'thread')}
        renderItem={({ item }) =>
          isReply(item) ? (
            <ReplyRow reply={item} isHighlighted={item.cursor === anchor.cursor} onOpenMenu={showReplyMenu} />
          ) : (
            <OpeningPost thread={item} />
          )
        }
        maintainVisibleContentPosition={{ startRenderingFromBottom: anchor.backward }}
        onStartReached={loadPreviousPage}
        onStartReachedThreshold={PREFETCH_THRESHOLD}
        onEndReached={loadNextPage}
        onEndReachedThreshold={PREFETCH_THRESHOLD}
        onScroll={event => setIsFarFromEnd(hasScreenfulBelow(event.nativeEvent))}
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <ActivityIndicator color={colors.muted} style={styles.footer} />
          ) : hasUnlistedReplies ? (
            <BlockedRepliesNote />
          ) : null
        }
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
      />
      <Column gap="sm" align="flex-end" style={styles.floatingControls}>
        {(query.isFetchNextPageError || query.isFetchPreviousPageError) && (
          <Button
            label="Couldn't load more. Retry"
            size="small"
            onPress={query.isFetchNextPageError ? loadNextPage : loadPreviousPage}
          />
        )}
        {hasPreviousPage && isOnline && (
          <IconButton
            icon={CaretDoubleUpIcon}
            label="Jump to the first post"
            fill="border"
            onPress={replies.jumpToFirst}
          />
        )}
        {(hasNextPage ? isOnline : isFarFromEnd) && (
          <IconButton
            icon={CaretDoubleDownIcon}
            label="Jump to the latest reply"
            color="inverseText"
            fill="text"
            onPress={hasNextPage ? replies.jumpToLatest : () => listRef.current?.scrollToEnd()}
          />
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  // The list spans the gutters, so that it clips neither avatar frames nor the highlight.
  container: { flex: 1, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter },
  footer: { padding: spacing.md },
  floatingControls: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.md,
    pointerEvents: 'box-none',
  },
});
