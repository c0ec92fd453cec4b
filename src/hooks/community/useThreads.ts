import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Game, Thread } from '../../api/schema';
import { SECOND_MS } from '../../utils/time';
import { getQueryKey, useApi, useApiQuery, useInvalidateQueries, usePagedQuery } from '../api';

const LIVE_REFETCH_INTERVAL_MS = 5 * SECOND_MS;

export function getLiveRefetchInterval(game: Game | undefined): number | false {
  return game?.status === 'live' && LIVE_REFETCH_INTERVAL_MS;
}

export function useThreads(boardId: string) {
  return usePagedQuery('/boards/{boardId}/threads', { path: { boardId } });
}

export function useThread(threadId: string) {
  return useApiQuery(
    '/threads/{threadId}',
    { path: { threadId } },
    { refetchInterval: ({ state }) => getLiveRefetchInterval(state.data?.game) },
  );
}

/** Returns a function that marks every list of threads and listings as stale. */
export function useInvalidateThreadLists(): () => Promise<void> {
  const invalidateQueries = useInvalidateQueries();
  return () =>
    invalidateQueries(
      '/boards',
      '/boards/{boardId}/threads',
      '/ticket-listings',
      '/me/ticket-listings',
      '/pending-ticket-listings',
      '/ticket-games',
    );
}

/** Returns a function that puts a created or edited thread in the cache. */
export function useStoreThread(): (thread: Thread) => void {
  const queryClient = useQueryClient();
  const invalidateThreadLists = useInvalidateThreadLists();
  return thread => {
    queryClient.setQueryData(getQueryKey('/threads/{threadId}', { path: { threadId: thread.id } }), thread);
    void invalidateThreadLists();
  };
}

export function useDeleteThread() {
  const api = useApi();
  return useMutation({
    mutationFn: (threadId: string) => api.delete('/threads/{threadId}', { path: { threadId } }),
    onSuccess: useInvalidateThreadLists(),
  });
}
