import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Reward, RewardArtId, RewardInput } from '../../api/schema';
import { usePlatform } from '../../platform';
import { showToast } from '../../services/toast';
import { useApi, useApiQuery } from '../api';
import { useBalanceRefresh } from '../arcade/useBalanceRefresh';

interface RewardChange {
  input: RewardInput & { artId: RewardArtId };
  /** The reward to update, with the stock that the moderator saw. Absent for a new reward. */
  existing?: { rewardId: string; expectedStock: number };
}

export function useRewardCatalog() {
  const query = useApiQuery('/rewards', {}, { select: ({ items }) => items });
  useBalanceRefresh(query.dataUpdatedAt);
  return query;
}

export function useManagedRewards() {
  return useApiQuery('/moderation/rewards', {}, { select: ({ items }) => items });
}

/** Creates or updates a reward. An unchanged stock is not sent, so redemptions during the edit cause no conflict. */
export function useSaveReward() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn({ input, existing }: RewardChange) {
      if (!existing) return api.post('/rewards', { body: input });
      const { rewardId, expectedStock } = existing;
      const { stock, ...details } = input;
      const stockUpdate = stock === expectedStock ? undefined : { expectedStock, stock };
      return api.put('/rewards/{rewardId}', { path: { rewardId }, body: { ...details, stockUpdate } });
    },
    onSuccess: reward => showToast(`Saved ${reward.name}`),
    onSettled: () => void queryClient.invalidateQueries(),
  });
}

/** Retires a reward after confirmation, or restores a retired one. */
export function useToggleRewardRetirement() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { dialogs } = usePlatform();
  return useMutation({
    async mutationFn({ id: rewardId, name, isRetired }: Reward) {
      const isConfirmed =
        isRetired ||
        (await dialogs.confirm({
          title: `Retire ${name}?`,
          message: 'It leaves the catalog. Requests that fans have already made carry on.',
          confirmLabel: 'Retire',
          destructive: true,
        }));
      if (!isConfirmed) return;
      if (isRetired) await api.delete('/rewards/{rewardId}/retirement', { path: { rewardId } });
      else await api.put('/rewards/{rewardId}/retirement', { path: { rewardId } });
      showToast(isRetired ? `${name} is back in the catalog` : `Retired ${name}`);
      await queryClient.invalidateQueries();
    },
  });
}
