import type { Game, GameStatus, Team } from '../api/schema';
import { joinDetails } from './text';
import { formatDate } from './time';

export const FOOTBALL_ID = 'football';

export const downLabels = ['1st', '2nd', '3rd', '4th'];

export const gameStatusLabels: Record<GameStatus, string> = {
  scheduled: 'Scheduled',
  live: 'Live',
  final: 'Final',
  postponed: 'Postponed',
  canceled: 'Canceled',
};

export function hasScore({ status }: Game): boolean {
  return status === 'live' || status === 'final';
}

/** Formats the game's day in the phone's time zone. A game without a time has the same day in every zone. */
export function formatGameDay(game: Game, style: Parameters<typeof formatDate>[1] = 'monthDay'): string {
  return formatDate(game.isTimeTba ? game.startDate : game.startAt, style);
}

/** Returns "3:30 PM" or "Time TBA". */
export function formatGameTime(game: Game): string {
  return game.isTimeTba ? 'Time TBA' : formatDate(game.startAt, 'time');
}

/** Returns "Q3 · 8:42", or "Live" when neither is known. */
export function formatGameClock({ period, clock }: Game, separator = ' · '): string {
  return [period, clock].filter(Boolean).join(separator) || gameStatusLabels.live;
}

/** Returns "2nd & 6" or "1st & Goal". */
export function formatDownAndDistance({ down, distance }: Game): string | undefined {
  return down ? `${downLabels[down - 1]} & ${distance || 'Goal'}` : undefined;
}

/** Returns "5–1", or "5–1–2" when there are ties. */
export function formatRecord(wins: number, losses: number, ties: number): string {
  return ties > 0 ? `${wins}–${losses}–${ties}` : `${wins}–${losses}`;
}

/** Returns "#12 · 5–1", without whichever part is unknown. */
export function formatTeamStanding({ rank, record }: Team): string {
  return joinDetails(rank !== undefined && `#${rank}`, record);
}

/** Returns the university's result in a final game that it played. */
export function getUniversityResult(game: Game): 'W' | 'L' | 'T' | undefined {
  if (game.status !== 'final' || !game.involvesUniversity) return undefined;
  if (game.homeScore === game.awayScore) return 'T';
  const winner = game.homeScore > game.awayScore ? game.home : game.away;
  return winner.isUniversity ? 'W' : 'L';
}

/** Describes the game in one line, for VoiceOver and sharing. */
export function describeGame(game: Game): string {
  const matchup = hasScore(game)
    ? `${game.awayTeam} ${game.awayScore}, ${game.homeTeam} ${game.homeScore}`
    : `${game.awayTeam} at ${game.homeTeam}`;
  if (game.status === 'scheduled')
    return `${matchup}, ${formatGameDay(game, 'weekdayMonthDay')}, ${formatGameTime(game)}`;
  return `${matchup}, ${game.status === 'live' ? formatGameClock(game, ' ') : gameStatusLabels[game.status]}`;
}
