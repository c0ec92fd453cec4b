import { useQueryClient } from '@tanstack/react-query';
import { usePlatform } from '../../platform';
import { getQueryKey, useApi, useApiQuery, useInvalidateQueries } from '../api';
import { dailyGameQueryOptions, usePlayMove } from './usePlayMove';

export function usePoll() {
  return useApiQuery('/arcade/poll', {}, dailyGameQueryOptions);
}

export function useCastVote(arcadeGameId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const invalidateQueries = useInvalidateQueries();
  const { triggerHaptic } = usePlatform();
  return usePlayMove({
    sendMove: (optionIndex: number) =>
      api.post('/arcade/poll/{arcadeGameId}/votes', { path: { arcadeGameId }, body: { optionIndex } }),
    onMove({ game }) {
      queryClient.setQueryData(getQueryKey('/arcade/poll', {}), game);
      triggerHaptic('success');
    },
    reloadGame: () => invalidateQueries('/arcade/poll'),
  });
}
