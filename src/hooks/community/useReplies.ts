import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { Game, ReplyEditInput } from '../../api/schema';
import { MINUTE_MS } from '../../utils/time';
import { useApi, useApiQuery, useInvalidateQueries } from '../api';
import { useRefreshMute } from './useMute';
import { getLiveRefetchInterval, useInvalidateThreadLists } from './useThreads';

/** A refetch requests every loaded page, so pages far from the reader are dropped. */
const MAX_PAGE_COUNT = 6;
const jumpCacheOptions = { gcTime: 30 * MINUTE_MS, meta: { isTransient: true } };

interface PageRequest {
  cursor?: string;
  backward?: boolean;
}

/** The first page to load. `jumpedAtMs` keeps a jump from reusing the pages of an earlier one. */
type ReplyAnchor = PageRequest & { jumpedAtMs?: number };

export type Replies = ReturnType<typeof useReplies>;

/** Reads a range of a thread's replies that grows in both directions, starting at `initialCursor` or the first reply. */
export function useReplies(threadId: string, initialCursor: string | undefined, game: Game | undefined) {
  const api = useApi();
  const invalidateQueries = useInvalidateQueries();
  const [anchor, setAnchor] = useState<ReplyAnchor>(() =>
    initialCursor ? { cursor: initialCursor, jumpedAtMs: Date.now() } : {},
  );
  const [scrollRequestCount, setScrollRequestCount] = useState(0);

  const query = useInfiniteQuery({
    queryKey: ['/threads/{threadId}/replies', { path: { threadId } }, anchor],
    queryFn: ({ pageParam }) =>
      api.get('/threads/{threadId}/replies', { path: { threadId }, query: pageParam }),
    initialPageParam: { cursor: anchor.cursor, backward: anchor.backward } as PageRequest,
    getPreviousPageParam: ({ previousCursor: cursor }) => (cursor ? { cursor, backward: true } : undefined),
    getNextPageParam: ({ nextCursor: cursor }) => (cursor ? { cursor } : undefined),
    maxPages: MAX_PAGE_COUNT,
    refetchInterval: ({ state }) => !state.data?.pages.at(-1)?.nextCursor && getLiveRefetchInterval(game),
    subscribed: useIsFocused(),
    ...(anchor.jumpedAtMs !== undefined && jumpCacheOptions),
  });

  function jumpTo(request: PageRequest) {
    setScrollRequestCount(0);
    setAnchor({ ...request, jumpedAtMs: Date.now() });
  }

  async function jumpToLatest() {
    const isEndLoaded = !query.hasNextPage && !(await query.refetch()).data?.pages.at(-1)?.nextCursor;
    if (isEndLoaded) setScrollRequestCount(count => count + 1);
    else jumpTo({ backward: true });
  }

  return {
    query,
    anchor,
    /** Increases when the list should scroll to the last loaded reply. */
    scrollRequestCount,
    jumpToLatest,
    jumpToFirst: () => jumpTo({}),
    refreshThread: () => invalidateQueries('/threads/{threadId}', '/threads/{threadId}/replies'),
  };
}

/** Reads the latest replies of a game's thread, and polls while the game is live. */
export function useGameThread(game: Game) {
  return useApiQuery(
    '/games/{gameId}/thread',
    { path: { gameId: game.id } },
    { refetchInterval: getLiveRefetchInterval(game) },
  );
}

/** Returns a function that marks every query that holds or counts replies as stale. */
export function useInvalidateReplies(): () => void {
  const invalidateQueries = useInvalidateQueries();
  const invalidateThreadLists = useInvalidateThreadLists();
  return () => {
    void invalidateQueries('/threads/{threadId}', '/threads/{threadId}/replies', '/games/{gameId}/thread');
    void invalidateThreadLists();
  };
}

export function useUpdateReply(replyId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: ReplyEditInput) => api.put('/replies/{replyId}', { path: { replyId }, body }),
    onSuccess: useInvalidateReplies(),
    onError: useRefreshMute(),
  });
}

export function useDeleteReply() {
  const api = useApi();
  return useMutation({
    mutationFn: (replyId: string) => api.delete('/replies/{replyId}', { path: { replyId } }),
    onSuccess: useInvalidateReplies(),
  });
}
