import { useQueryClient } from '@tanstack/react-query';
import type { PredictionMove, PredictionOptionInput } from '../../api/schema';
import { getQueryKey, useApi, useApiQuery } from '../api';
import { useBalanceRefresh } from '../arcade/useBalanceRefresh';
import { usePickQueue } from '../pickem/usePickQueue';

const predictionsQueryKey = getQueryKey('/arcade/predictions', {});

export function usePredictions() {
  const query = useApiQuery('/arcade/predictions', {});
  useBalanceRefresh(query.data?.record.coins);
  return query;
}

export function useAnswerPrediction() {
  const api = useApi();
  const queryClient = useQueryClient();
  return usePickQueue<PredictionOptionInput, PredictionMove>({
    queryKey: predictionsQueryKey,
    sendPick: ({ arcadeGameId, body }) =>
      api.put('/arcade/predictions/{arcadeGameId}/answer', { path: { arcadeGameId }, body }),
    storeMove: ({ answer, record }, { arcadeGameId }) =>
      queryClient.setQueryData(
        predictionsQueryKey,
        list =>
          list && {
            record,
            items: list.items.map(item => (item.id === arcadeGameId ? { ...item, answer } : item)),
          },
      ),
  });
}
