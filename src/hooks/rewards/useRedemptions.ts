import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { Redemption, Reward } from '../../api/schema';
import { usePlatform } from '../../platform';
import { showToast } from '../../services/toast';
import { createIdempotencyKey } from '../../utils/createIdempotencyKey';
import { formatCount } from '../../utils/text';
import { SECOND_MS } from '../../utils/time';
import { getQueryKey, useApi, useApiQuery, usePagedQuery } from '../api';
import { useBalanceRefresh } from '../arcade/useBalanceRefresh';

const STATUS_POLL_INTERVAL_MS = 15 * SECOND_MS;

export function useOwnRedemptions() {
  const query = usePagedQuery('/me/redemptions', {});
  useBalanceRefresh(query.dataUpdatedAt);
  return query;
}

/** Polls until the redemption is closed, so that a moderator's decision shows while the fan is looking. */
export function useRedemption(redemptionId: string) {
  const query = useApiQuery(
    '/redemptions/{redemptionId}',
    { path: { redemptionId } },
    {
      refetchInterval: ({ state }) => (state.data && !state.data.closedAt ? STATUS_POLL_INTERVAL_MS : false),
    },
  );
  useBalanceRefresh(query.dataUpdatedAt);
  return query;
}

/** Every attempt of one mounted component shares an idempotency key, so a retry cannot debit twice. */
export function useRedeemReward() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { triggerHaptic } = usePlatform();
  const [idempotencyKey] = useState(createIdempotencyKey);
  return useMutation({
    mutationFn: (reward: Reward) =>
      api.post('/rewards/{rewardId}/redemptions', {
        path: { rewardId: reward.id },
        header: { 'Idempotency-Key': idempotencyKey },
        body: { expectedCostCoins: reward.costCoins },
      }),
    onSuccess(redemption) {
      const queryKey = getQueryKey('/redemptions/{redemptionId}', { path: { redemptionId: redemption.id } });
      queryClient.setQueryData(queryKey, redemption);
      triggerHaptic('success');
    },
    // Many responses carry the balance, and a refusal means that the cached catalog or balance is stale.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}

/** Asks for confirmation, then cancels. */
export function useCancelRedemption() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { dialogs } = usePlatform();
  return useMutation({
    async mutationFn({ id: redemptionId, costCoins }: Redemption) {
      const refundText = formatCount(costCoins, 'coin');
      const isConfirmed = await dialogs.confirm({
        title: 'Cancel this request?',
        message: `You'll get ${refundText} back.`,
        confirmLabel: 'Cancel and refund',
        cancelLabel: 'Keep it',
        destructive: true,
      });
      if (!isConfirmed) return;
      await api.post('/redemptions/{redemptionId}/cancel', { path: { redemptionId } });
      showToast(`Refunded ${refundText}`);
    },
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
