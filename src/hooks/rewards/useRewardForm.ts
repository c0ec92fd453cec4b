import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { Reward, RewardArtId } from '../../api/schema';
import { hasErrorCode } from '../../utils/errors';
import { formatNumber } from '../../utils/text';
import { useDiscardGuard } from '../useDiscardGuard';
import { useSaveReward } from './useRewards';

export interface RewardFormValues {
  artId: RewardArtId;
  name: string;
  description: string;
  instructions: string;
  costCoins: string;
  stock: string;
  perFanLimit: string;
}

function getDefaultValues(reward: Reward | undefined): RewardFormValues {
  return {
    artId: reward?.artId ?? 'gift',
    name: reward?.name ?? '',
    description: reward?.description ?? '',
    instructions: reward?.instructions ?? '',
    costCoins: String(reward?.costCoins ?? ''),
    stock: String(reward?.stock ?? ''),
    perFanLimit: String(reward?.perFanLimit ?? ''),
  };
}

/** The catalog editor's form. `reward` is absent for a new reward. */
export function useRewardForm(reward: Reward | undefined) {
  const { control, handleSubmit, formState } = useForm({ defaultValues: getDefaultValues(reward) });
  const leaveAfterSave = useDiscardGuard(formState.isDirty);
  const saveReward = useSaveReward();
  const hasStockConflict = hasErrorCode(saveReward.error, 'reward_stock_changed');
  // A background refetch must not change the stock that the moderator based the edit on. Only a reported conflict does.
  const [baselineStock, setBaselineStock] = useState(reward?.stock ?? 0);

  const submitForm = handleSubmit(({ costCoins, stock, perFanLimit, ...values }) => {
    const expectedStock = reward && hasStockConflict ? reward.stock : baselineStock;
    setBaselineStock(expectedStock);
    const input = {
      ...values,
      costCoins: Number(costCoins),
      stock: Number(stock),
      perFanLimit: Number(perFanLimit) || undefined,
    };
    const existing = reward && { rewardId: reward.id, expectedStock };
    saveReward.mutate({ input, existing }, { onSuccess: leaveAfterSave });
  });

  const stockError =
    reward && hasStockConflict ? `The stock is now ${formatNumber(reward.stock)}.` : undefined;
  return { control, submitForm, stockError, isSaving: saveReward.isPending };
}
