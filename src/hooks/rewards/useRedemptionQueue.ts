import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Redemption, RedemptionState } from '../../api/schema';
import { usePlatform } from '../../platform';
import { showToast } from '../../services/toast';
import { useApi, usePagedQuery } from '../api';

export type ReviewDecision = 'approve' | 'reject';

/** Lists the redemptions in `state`. A non-empty `claimCode` searches every state instead. */
export function useRedemptionQueue(state: RedemptionState, claimCode: string) {
  const isSearch = claimCode !== '';
  return usePagedQuery(
    '/moderation/redemptions',
    { query: isSearch ? { claimCode } : { state } },
    { meta: { isTransient: isSearch } },
  );
}

/** The mutation's argument is the approval's note or the rejection's reason. */
export function useReviewRedemption(redemptionId: string, decision: ReviewDecision) {
  const api = useApi();
  const queryClient = useQueryClient();
  const path = { redemptionId };
  return useMutation({
    mutationFn: (text: string) =>
      decision === 'approve'
        ? api.post('/redemptions/{redemptionId}/approve', { path, body: { note: text } })
        : api.post('/redemptions/{redemptionId}/reject', { path, body: { reason: text } }),
    meta: { showsOwnError: true },
    onSuccess: () => showToast(decision === 'approve' ? 'Request approved' : 'Request rejected and refunded'),
    onSettled: () => void queryClient.invalidateQueries(),
  });
}

/** Asks for confirmation, then marks the redemption fulfilled. */
export function useFulfillRedemption() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { dialogs } = usePlatform();
  return useMutation({
    async mutationFn({ id: redemptionId, rewardName, claimCode }: Redemption) {
      const isConfirmed = await dialogs.confirm({
        title: `Hand over ${rewardName}?`,
        message: `Check that the fan's code is ${claimCode}. It won't work again.`,
        confirmLabel: 'Hand over',
      });
      if (!isConfirmed) return;
      await api.post('/redemptions/{redemptionId}/fulfill', { path: { redemptionId } });
      showToast('Marked fulfilled');
    },
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
