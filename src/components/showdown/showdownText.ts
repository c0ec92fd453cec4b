import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ShowdownAnswer, ShowdownMatch, ShowdownOutcome, ShowdownSummary } from '../../api/schema';
import { hasFinishedRound } from '../../hooks/showdown/useShowdownMatch';
import type { ColorToken } from '../../styles';
import { formatDate, SECOND_MS } from '../../utils/time';
import { getDisplayName } from '../profile/UserLabel';

export const outcomeBadges: Record<ShowdownOutcome, { label: string; color: ColorToken }> = {
  won: { label: 'Won', color: 'success' },
  lost: { label: 'Lost', color: 'danger' },
  tied: { label: 'Tied', color: 'muted' },
};

export function formatSeconds(timeMs: number): string {
  return `${(timeMs / SECOND_MS).toFixed(1)}s`;
}

export function getOpponentName({ pairing, opponent, outcome }: ShowdownSummary): string {
  if (pairing !== 'queued') return getDisplayName(opponent);
  return outcome ? 'No opponent' : 'Next fan up';
}

/** Completes "You won …": "today", "yesterday", "on Oct 3". */
export function formatMatchDay(date: string, today: string): string {
  const dayCount = differenceInCalendarDays(parseISO(today), parseISO(date));
  return ['today', 'yesterday'][dayCount] ?? `on ${formatDate(date, 'monthDay')}`;
}

/** The score of a decided match, with the tiebreak where there was one. */
export function describeScore({ ownScore, opponentScore, outcome, questionCount }: ShowdownSummary): string {
  if (!opponentScore) return `${ownScore.correctCount} of ${questionCount} · unopposed`;
  const score = `${ownScore.correctCount}–${opponentScore.correctCount}`;
  if (ownScore.correctCount !== opponentScore.correctCount || outcome === 'tied') return score;
  return `${score} · ${outcome === 'won' ? 'you' : 'they'} were faster`;
}

/** The status of an undecided match. */
export function describeProgress(summary: ShowdownSummary): string {
  const { pairing, completedCount, questionCount } = summary;
  if (hasFinishedRound(summary)) {
    return {
      queued: 'Waiting for an opponent',
      challenging: 'Waiting for them to accept',
      paired: 'Waiting for them to finish',
    }[pairing];
  }
  if (completedCount > 0) return `${completedCount} of ${questionCount} played`;
  return { queued: 'You go first', challenging: 'Challenge sent', paired: 'The match is on' }[pairing];
}

export function explainResult({ summary, soloWinCorrectCount }: ShowdownMatch): string | undefined {
  const { ownScore, opponentScore, outcome } = summary;
  if (!opponentScore)
    return `No opponent played by midnight, so it took ${soloWinCorrectCount} right to win.`;
  if (ownScore.correctCount !== opponentScore.correctCount) return undefined;
  if (outcome !== 'tied') return 'Level on right answers, so the faster time took it.';
  return ownScore.correctCount === 0
    ? 'It takes at least one right answer to win.'
    : 'Level on right answers and on time.';
}

export function buildShowdownShareMessage({ summary, questions }: ShowdownMatch): string {
  const buildGrid = (answers: (ShowdownAnswer | undefined)[]) =>
    answers.map(answer => (answer?.isCorrect ? '🟩' : '🟥')).join('');
  const { date, outcome, ownScore, opponentScore } = summary;
  const lines = [
    `Redcrest Showdown, ${formatDate(date, 'monthDay')}: I ${outcome}`,
    `${buildGrid(questions.map(({ result }) => result?.ownAnswer))} ${formatSeconds(ownScore.timeMs)} me`,
  ];
  if (opponentScore) {
    const grid = buildGrid(questions.map(({ result }) => result?.opponentAnswer));
    lines.push(`${grid} ${formatSeconds(opponentScore.timeMs)} ${getOpponentName(summary)}`);
  }
  return lines.join('\n');
}
