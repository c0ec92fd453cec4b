import { useQueryClient } from '@tanstack/react-query';
import { getQueryKey, useApi, useApiQuery, useInvalidateQueries } from '../api';
import { dailyGameQueryOptions, usePlayMove } from '../arcade/usePlayMove';
import { ROW_FLIP_DURATION_MS } from './useTileAnimation';

export function useWordGame() {
  return useApiQuery('/arcade/word', {}, dailyGameQueryOptions);
}

export function useGuessWord(arcadeGameId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const invalidateQueries = useInvalidateQueries();
  return usePlayMove({
    sendMove: (guess: string) =>
      api.post('/arcade/word/{arcadeGameId}/guesses', { path: { arcadeGameId }, body: { guess } }),
    onMove({ game }) {
      queryClient.setQueryData(getQueryKey('/arcade/word', {}), game);
    },
    reloadGame: () => invalidateQueries('/arcade/word'),
    showsOwnError: true,
    receiptDelayMs: ROW_FLIP_DURATION_MS,
  });
}
