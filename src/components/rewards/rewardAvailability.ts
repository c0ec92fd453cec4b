import type { Reward } from '../../api/schema';
import { formatCount, formatNumber } from '../../utils/text';

/** Returns why the reward cannot be redeemed, in a fan's words, or undefined when it can. */
export function findUnavailableReason(reward: Reward, balance: number): string | undefined {
  if (reward.stock === 0) return 'Out of stock';
  if (reward.isLimitReached) return 'Limit reached';
  const missingCoins = reward.costCoins - balance;
  if (missingCoins <= 0) return undefined;
  // From four digits, the unit would wrap the button's label on a 375-point screen.
  if (missingCoins >= 1000) return `Need ${formatNumber(missingCoins)} more`;
  return `Need ${formatCount(missingCoins, 'more coin')}`;
}

/** Returns the cheapest reward that only the balance makes unavailable. `catalog` is sorted by ascending cost. */
export function findNextReward(catalog: Reward[], balance: number): Reward | undefined {
  return catalog.find(
    reward => reward.costCoins > balance && !findUnavailableReason(reward, reward.costCoins),
  );
}
