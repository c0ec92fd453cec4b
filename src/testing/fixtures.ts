import type { Profile, SportList, UserSummary } from '../api/schema';

/** The time at the start of every test: noon on a Wednesday in the home time zone. */
export const TEST_TIME = '2026-10-14T16:00:00Z';

export const testTokens = { accessToken: 'access-token', refreshToken: 'refresh-token' };

export const testSports: SportList = {
  items: [
    { id: 'football', name: 'Football', season: 'Fall' },
    { id: 'volleyball', name: 'Volleyball', season: 'Fall' },
  ],
};

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'own-user-id',
    handle: 'card_fan1',
    role: 'fan',
    themeId: 'blackout',
    iconId: 'classic',
    isPremium: false,
    coins: 0,
    streakDays: 0,
    favoriteSportIds: [],
    createdAt: '2026-08-01T12:00:00Z',
    ...overrides,
  };
}

export function buildUserSummary(handle: string, overrides: Partial<UserSummary> = {}): UserSummary {
  return { id: `${handle}-id`, handle, role: 'fan', ...overrides };
}
