import { useMutation } from '@tanstack/react-query';
import type { ShowdownMatch } from '../../api/schema';
import { usePlatform } from '../../platform';
import { showToast } from '../../services/toast';
import { useApi, useApiQuery, useInvalidateQueries, usePagedQuery } from '../api';
import { useBalanceRefresh } from '../arcade/useBalanceRefresh';
import { SHOWDOWN_POLL_INTERVAL_MS, useStoreMatch } from './useShowdownMatch';

export function useShowdownLobby() {
  const query = useApiQuery(
    '/arcade/showdown',
    {},
    { staleTime: 0, refetchInterval: SHOWDOWN_POLL_INTERVAL_MS },
  );

  useBalanceRefresh(query.data?.record.wonCount);

  return query;
}

export function useShowdownHistory() {
  return usePagedQuery('/arcade/showdown/matches', {});
}

/** An empty `prefix` lists past opponents. */
export function useOpponentSearch(prefix: string) {
  return useApiQuery(
    '/arcade/showdown/opponents',
    { query: { prefix: prefix || undefined } },
    {
      // An empty placeholder would read as "No fan found" for the new prefix.
      placeholderData: previous => (previous?.items.length ? previous : undefined),
      meta: { isTransient: true },
    },
  );
}

function useEnterMatch<Input = void>(sendRequest: (input: Input) => Promise<ShowdownMatch>) {
  const invalidateQueries = useInvalidateQueries();
  const storeMatch = useStoreMatch();
  const { triggerHaptic } = usePlatform();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess(match) {
      triggerHaptic('impact');
      void invalidateQueries('/arcade');
      storeMatch(match);
    },
    onError: () => void invalidateQueries('/arcade/showdown', '/arcade/showdown/opponents'),
  });
}

export function useJoinQuickMatch(arcadeGameId: string) {
  const api = useApi();
  return useEnterMatch(() =>
    api.post('/arcade/showdown/matches/{arcadeGameId}/quick-match', { path: { arcadeGameId } }),
  );
}

export function useSendChallenge(arcadeGameId: string) {
  const api = useApi();
  return useEnterMatch((handle: string) =>
    api.post('/arcade/showdown/matches/{arcadeGameId}/challenges', {
      path: { arcadeGameId },
      body: { handle },
    }),
  );
}

export function useAcceptChallenge(arcadeGameId: string, userId: string) {
  const api = useApi();
  return useEnterMatch(() =>
    api.post('/arcade/showdown/matches/{arcadeGameId}/challenges/{userId}/accept', {
      path: { arcadeGameId, userId },
    }),
  );
}

export function useDeclineChallenge(arcadeGameId: string, userId: string) {
  const api = useApi();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: () =>
      api.post('/arcade/showdown/matches/{arcadeGameId}/challenges/{userId}/decline', {
        path: { arcadeGameId, userId },
      }),
    onSuccess: () => showToast('Challenge declined'),
    onSettled: () => invalidateQueries('/arcade', '/arcade/showdown'),
  });
}
