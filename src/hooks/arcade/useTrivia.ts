import { useQueryClient } from '@tanstack/react-query';
import type { TriviaAnswerInput } from '../../api/schema';
import { usePlatform } from '../../platform';
import { getQueryKey, useApi, useApiQuery, useInvalidateQueries } from '../api';
import { dailyGameQueryOptions, usePlayMove } from './usePlayMove';

export function useTrivia() {
  return useApiQuery('/arcade/trivia', {}, dailyGameQueryOptions);
}

export function useAnswerTrivia(arcadeGameId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const invalidateQueries = useInvalidateQueries();
  const { triggerHaptic } = usePlatform();
  return usePlayMove({
    sendMove: (body: TriviaAnswerInput) =>
      api.post('/arcade/trivia/{arcadeGameId}/answers', { path: { arcadeGameId }, body }),
    onMove({ game }, { questionIndex }) {
      queryClient.setQueryData(getQueryKey('/arcade/trivia', {}), game);
      triggerHaptic(game.questions[questionIndex]?.result?.coinsAwarded ? 'success' : 'error');
    },
    reloadGame: () => invalidateQueries('/arcade/trivia'),
  });
}
