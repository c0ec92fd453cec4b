import type { ArcadeOverview, ArcadeStatistics, PlayReceipt, Streak } from '../api/schema';

/** The midnight after `TEST_TIME`, twelve hours later. */
export const TEST_MIDNIGHT = '2026-10-15T04:00:00Z';

const streak: Streak = {
  days: 6,
  longestDays: 11,
  playedToday: false,
  bonusCoins: 30,
  bonusEarnedToday: false,
  nextBonusDay: 7,
  cycle: ['08', '09', '10', '11', '12', '13', '14'].map(day => ({
    date: `2026-10-${day}`,
    played: day !== '14',
    isToday: day === '14',
  })),
};

export function buildOverview(overrides: Partial<ArcadeOverview> = {}): ArcadeOverview {
  return {
    coins: 0,
    streak,
    games: [
      { id: 'poll-2026-10-14', kind: 'poll', state: 'playable', detail: '12 votes', coinsEarned: 0 },
      { id: 'word-2026-10-14', kind: 'word', state: 'done', detail: 'Solved in 4', coinsEarned: 20 },
      { id: 'trivia-2026-10-14', kind: 'trivia', state: 'playable', detail: '5 questions', coinsEarned: 0 },
    ],
    resetsAt: TEST_MIDNIGHT,
    weeklyRank: 14,
    rewardsInReachCount: 2,
    announcements: [],
    ...overrides,
  };
}

export function buildReceipt(overrides: Partial<PlayReceipt> = {}): PlayReceipt {
  return {
    coinsAwarded: 0,
    streakBonusCoins: 0,
    streakExtended: false,
    streakDays: 6,
    balance: 0,
    ...overrides,
  };
}

export const testStatistics: ArcadeStatistics = {
  today: '2026-10-14',
  streak,
  playedDates: ['2026-09-30', '2026-10-13'],
  games: [{ kind: 'word', playedCount: 9, paidCount: 7, coins: 140 }],
};
