import type { Game } from '../../api/schema';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/time';
import { useClock } from '../useClock';

const POLL_INTERVAL_MS = 3 * SECOND_MS;
const DUE_LEAD_TIME_MS = 15 * MINUTE_MS;
const MAX_START_DELAY_MS = 12 * HOUR_MS;

/** True for a game that is live or due to start. One without a time is due all day. */
export function isGameActive(game: Game, nowMs: number): boolean {
  if (game.status !== 'scheduled') return game.status === 'live';
  const timeToStartMs = Date.parse(game.startAt) - nowMs;
  const leadTimeMs = game.isTimeTba ? MAX_START_DELAY_MS : DUE_LEAD_TIME_MS;
  return timeToStartMs <= leadTimeMs && timeToStartMs >= -MAX_START_DELAY_MS;
}

/** Returns a query's `refetchInterval`, which is false unless one of the games is active. */
export function useScorePollInterval(games: readonly Game[]): number | false {
  return (
    useClock(nowMs => games.some(game => isGameActive(game, nowMs)), POLL_INTERVAL_MS) && POLL_INTERVAL_MS
  );
}
