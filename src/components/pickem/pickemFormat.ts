import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import type { Game, GameSide, PickemMatchup, PickemWeek, PickOutcome, PickRecord } from '../../api/schema';
import {
  formatGameDay,
  formatGameTime,
  formatRecord,
  formatTeamStanding,
  gameStatusLabels,
  hasScore,
} from '../../utils/gameFormat';
import { formatCount, joinDetails } from '../../utils/text';
import { formatDate } from '../../utils/time';

const outcomeSquares: Record<PickOutcome, string> = { correct: '🟩', wrong: '🟥', pending: '🟦', void: '⬜' };

export function formatPickRecord({ correctCount, wrongCount }: PickRecord): string {
  return formatRecord(correctCount, wrongCount, 0);
}

/** Returns the share of the judged picks that were correct, or undefined when none is judged. */
export function getAccuracy({ correctCount, wrongCount }: PickRecord): number | undefined {
  return correctCount + wrongCount > 0 ? correctCount / (correctCount + wrongCount) : undefined;
}

export function formatAccuracy(record: PickRecord): string {
  const accuracy = getAccuracy(record);
  return accuracy === undefined ? '–' : `${Math.round(accuracy * 100)}%`;
}

/** Returns "Oct 12 – Oct 18". */
export function formatWeekRange(weekStart: string): string {
  return `${formatDate(weekStart, 'monthDay')} – ${formatDate(addDays(parseISO(weekStart), 6), 'monthDay')}`;
}

/** Returns "Sat 3:30 PM · CSN", "Final · Thursday" or "Moved to Oct 24". */
export function formatMatchupStatus({ game, state }: PickemMatchup): string {
  if (game.status !== 'scheduled') {
    return joinDetails(
      gameStatusLabels[game.status],
      formatGameDay(game, state === 'void' ? 'monthDay' : 'weekdayLong'),
    );
  }
  if (state === 'void') return `Moved to ${formatGameDay(game)}`;
  return joinDetails(
    [formatGameDay(game, 'weekday'), formatGameTime(game)].join(game.isTimeTba ? ' · ' : ' '),
    game.broadcast,
  );
}

/** Returns "Won 31–17", "Up 24–17" or "Tied 7–7", and nothing for the side that is behind. */
function formatLead(game: Game, side: GameSide): string | undefined {
  const score = side === 'home' ? game.homeScore : game.awayScore;
  const opponentScore = side === 'home' ? game.awayScore : game.homeScore;
  if (!hasScore(game) || score < opponentScore) return undefined;
  const leadLabel = game.status === 'final' ? 'Won' : 'Up';
  return `${score === opponentScore ? 'Tied' : leadLabel} ${score}–${opponentScore}`;
}

/** Returns the team's rank and record before the game, and its lead and share of the picks afterward. */
export function formatTeamDetail({ game, crowd }: PickemMatchup, side: GameSide): string {
  const lead = formatLead(game, side);
  const share = crowd && `${side === 'home' ? crowd.homePercent : crowd.awayPercent}%`;
  if (lead) return joinDetails(lead, share);
  if (share) return `${share} picked`;
  return formatTeamStanding(game[side]) || (side === 'home' ? 'Home' : 'Away');
}

/** Returns a text that names no team, or undefined for a week without picks. */
export function buildPickemShareMessage({ weekStart, matchups, record }: PickemWeek): string | undefined {
  const squares = matchups.flatMap(({ pick }) => (pick ? [outcomeSquares[pick.outcome]] : []));
  if (squares.length === 0) return undefined;
  const summary =
    getAccuracy(record) === undefined
      ? `${formatCount(squares.length, 'pick')} in`
      : formatPickRecord(record);
  return `Redcrest Pick'em, week of ${formatDate(weekStart, 'monthDay')}: ${summary}\n${squares.join('')}`;
}
