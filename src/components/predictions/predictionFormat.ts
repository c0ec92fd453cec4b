import type { PickOutcome, PickRecord, Prediction } from '../../api/schema';
import { formatCount } from '../../utils/text';

/** Returns undefined without an answer. A right answer stays pending until its coins arrive. */
export function getPredictionOutcome({ answer, correctOptionIndex }: Prediction): PickOutcome | undefined {
  if (!answer) return undefined;
  if (correctOptionIndex !== undefined && correctOptionIndex !== answer.optionIndex) return 'wrong';
  return answer.coinsAwarded > 0 ? 'correct' : 'pending';
}

/** Returns a text that names no answer, or undefined before the first answer. */
export function buildPredictionShareMessage({
  pickCount,
  correctCount,
  wrongCount,
}: PickRecord): string | undefined {
  if (pickCount === 0) return undefined;
  const judgedCount = correctCount + wrongCount;
  const summary =
    judgedCount > 0 ? `${correctCount} of ${judgedCount} right` : `${formatCount(pickCount, 'call')} made`;
  return `Redcrest Season Predictions: ${summary}`;
}
