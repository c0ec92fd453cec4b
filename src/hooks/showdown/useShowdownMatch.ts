import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ShowdownAnswerInput, ShowdownMatch, ShowdownSummary } from '../../api/schema';
import { usePlatform } from '../../platform';
import { hasErrorCode } from '../../utils/errors';
import { SECOND_MS } from '../../utils/time';
import { getQueryKey, useApi, useApiQuery, useInvalidateQueries } from '../api';
import { useDismissAnnouncements } from '../arcade/useArcade';
import { usePlayMove } from '../arcade/usePlayMove';

export const SHOWDOWN_POLL_INTERVAL_MS = 15 * SECOND_MS;
const MATCH_PATH = '/arcade/showdown/matches/{arcadeGameId}';

type ShowdownMoveInput = ShowdownAnswerInput & { action: 'start' | 'answer' };

export type ShowdownMoveMutation = ReturnType<typeof useShowdownMove>['move'];

export function hasFinishedRound({ completedCount, questionCount }: ShowdownSummary): boolean {
  return completedCount === questionCount;
}

export function useShowdownMatch(arcadeGameId: string) {
  return useApiQuery(
    MATCH_PATH,
    { path: { arcadeGameId } },
    {
      // The cached match may predate a timer that is running now.
      staleTime: 0,
      refetchInterval: ({ state: { data } }) =>
        data && hasFinishedRound(data.summary) && !data.summary.outcome ? SHOWDOWN_POLL_INTERVAL_MS : false,
    },
  );
}

/** Returns a function that caches a match from a mutation's response. */
export function useStoreMatch() {
  const queryClient = useQueryClient();
  const invalidateQueries = useInvalidateQueries();
  return (match: ShowdownMatch) => {
    const queryKey = getQueryKey(MATCH_PATH, { path: { arcadeGameId: match.summary.gameId } });
    // A read that is in flight would restore the state before the mutation.
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, match);
    void invalidateQueries('/arcade/showdown', '/arcade/showdown/matches');
  };
}

/** Starts or answers a question. An answer without `optionIndex` reports a timeout. */
export function useShowdownMove(arcadeGameId: string) {
  const api = useApi();
  const invalidateQueries = useInvalidateQueries();
  const storeMatch = useStoreMatch();
  const { triggerHaptic } = usePlatform();
  const reloadGame = () => invalidateQueries(MATCH_PATH);

  return usePlayMove({
    async sendMove({ action, ...body }: ShowdownMoveInput) {
      const request = { path: { arcadeGameId }, body };
      try {
        return await (action === 'start'
          ? api.post(`${MATCH_PATH}/timers`, request)
          : api.post(`${MATCH_PATH}/answers`, request));
      } catch (error) {
        // If only the response was lost, a timer is running unseen.
        if (hasErrorCode(error, 'network_error')) void reloadGame();
        throw error;
      }
    },
    onMove({ match }, { questionIndex }) {
      storeMatch(match);
      const answer = match.questions[questionIndex]?.result?.ownAnswer;
      if (answer) triggerHaptic(answer.isCorrect ? 'success' : 'error');
      else triggerHaptic('impact');
    },
    reloadGame,
  });
}

/** Celebrates a win the first time its result is shown, so that the Arcade tab does not announce it again. */
export function useAcknowledgeWin({ hasUnannouncedCoins, summary: { gameId } }: ShowdownMatch): void {
  const invalidateQueries = useInvalidateQueries();
  const { mutate: dismissAnnouncements } = useDismissAnnouncements();
  const { triggerHaptic } = usePlatform();
  useEffect(() => {
    if (!hasUnannouncedCoins) return;
    triggerHaptic('success');
    dismissAnnouncements([gameId], { onSuccess: () => void invalidateQueries('/arcade', MATCH_PATH) });
  }, [hasUnannouncedCoins, gameId, dismissAnnouncements, invalidateQueries, triggerHaptic]);
}
