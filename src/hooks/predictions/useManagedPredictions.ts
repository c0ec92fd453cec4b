import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { Prediction, PredictionInput } from '../../api/schema';
import { showToast } from '../../services/toast';
import { createIdempotencyKey } from '../../utils/createIdempotencyKey';
import { useApi, useApiQuery, useInvalidateQueries } from '../api';

export function useManagedPredictions() {
  return useApiQuery('/managed-predictions', {});
}

function usePredictionMutation<Input = void>(
  sendRequest: (input: Input) => Promise<unknown>,
  successMessage: string,
) {
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(input),
    onSuccess: () => showToast(successMessage),
    onSettled: () => void invalidateQueries('/managed-predictions', '/arcade/predictions', '/arcade'),
  });
}

/** Updates the prediction, or creates one when `arcadeGameId` is undefined. */
export function useSavePrediction(arcadeGameId: string | undefined) {
  const api = useApi();
  const [idempotencyKey] = useState(createIdempotencyKey);
  return usePredictionMutation(
    (body: PredictionInput) =>
      arcadeGameId
        ? api.put('/managed-predictions/{arcadeGameId}', { path: { arcadeGameId }, body })
        : api.post('/managed-predictions', { header: { 'Idempotency-Key': idempotencyKey }, body }),
    arcadeGameId ? 'Question saved' : 'Question published',
  );
}

export function useDeletePrediction(arcadeGameId: string) {
  const api = useApi();
  return usePredictionMutation(
    () => api.delete('/managed-predictions/{arcadeGameId}', { path: { arcadeGameId } }),
    'Question deleted',
  );
}

export function useResolvePrediction({ id, revision }: Prediction) {
  const api = useApi();
  return usePredictionMutation(
    (optionIndex: number) =>
      api.put('/managed-predictions/{arcadeGameId}/resolution', {
        path: { arcadeGameId: id },
        body: { optionIndex, revision },
      }),
    'Result saved. Coins are on the way.',
  );
}
