import type { Game, Team } from '../api/schema';
import { TEST_TIME } from './fixtures';

export function buildTeam(name: string, overrides: Partial<Team> = {}): Team {
  return {
    id: name.toLowerCase().replace(/ /g, '-'),
    name,
    abbreviation: name.slice(0, 3).toUpperCase(),
    color: '#1F4FB0',
    isUniversity: name === 'Cardinals',
    ...overrides,
  };
}

/** Returns Lakeview at Cardinals, scheduled for the Saturday after `TEST_TIME`. */
export function buildGame(overrides: Partial<Game> = {}): Game {
  const { home = buildTeam('Cardinals'), away = buildTeam('Lakeview') } = overrides;
  return {
    id: 'game-id',
    sportId: 'football',
    home,
    away,
    homeTeam: home.name,
    awayTeam: away.name,
    startAt: '2026-10-17T19:30:00Z',
    startDate: '2026-10-17',
    isTimeTba: false,
    status: 'scheduled',
    homeScore: 0,
    awayScore: 0,
    involvesUniversity: home.isUniversity || away.isUniversity,
    isOverridden: false,
    revision: 1,
    updatedAt: TEST_TIME,
    ...overrides,
  };
}
