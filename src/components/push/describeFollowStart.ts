import type { Game } from '../../api/schema';
import { FOOTBALL_ID } from '../../utils/gameFormat';

/** Says when a pending follow becomes active. */
export function describeFollowStart(game: Game): string {
  if (game.status === 'postponed') return 'Waiting for a new date';
  return game.sportId === FOOTBALL_ID ? 'Starts at kickoff' : 'Starts with the game';
}
