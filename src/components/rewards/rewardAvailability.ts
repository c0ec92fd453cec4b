import type { Reward } from '../../api/schema';
import { formatCount } from '../../utils/text';

/** Returns why the reward cannot be redeemed, in a fan's words, or undefined when it can. */
export function findUnavailableReason(reward: Reward, balance: number): string | undefined {
  if (reward.stock === 0) return 'Out of stock';
  if (reward.isLimitReached) return 'Limit reached';
  if (balance < reward.costCoins) return `Need ${formatCount(reward.costCoins - balance, 'more coin')}`;
  return undefined;
}

/** Returns the cheapest reward that only the balance makes unavailable. `catalog` is sorted by ascending cost. */
export function findNextReward(catalog: Reward[], balance: number): Reward | undefined {
  return catalog.find(
    reward => reward.costCoins > balance && !findUnavailableReason(reward, reward.costCoins),
  );
}
