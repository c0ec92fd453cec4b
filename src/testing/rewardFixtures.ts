import type { Redemption, Reward } from '../api/schema';

export function buildReward(overrides: Partial<Reward> = {}): Reward {
  return {
    id: 'reward-id',
    name: 'Sticker pack',
    description: 'Six stickers.',
    instructions: 'Pick it up at Gate 4.',
    artId: 'sticker',
    costCoins: 50,
    stock: 3,
    isLimitReached: false,
    isRetired: false,
    ...overrides,
  };
}

export function buildRedemption(): Redemption {
  const { id: rewardId, name: rewardName, artId, instructions, costCoins } = buildReward();
  return {
    id: 'redemption-id',
    rewardId,
    rewardName,
    artId,
    instructions,
    costCoins,
    state: 'requested',
    moderatorNote: '',
    createdAt: '2026-10-12T12:00:00Z',
  };
}

export function buildApprovedRedemption(overrides: Partial<Redemption> = {}): Redemption {
  return {
    ...buildRedemption(),
    state: 'approved',
    claimCode: 'K7QM-42XD',
    moderatorNote: 'Ask for Marcus.',
    approvedAt: '2026-10-13T12:00:00Z',
    ...overrides,
  };
}
