import { useEffect } from 'react';
import { useClock } from '../useClock';
import { useIsOnline } from '../useIsOnline';
import type { ShowdownMoveMutation } from './useShowdownMatch';

const CHECK_INTERVAL_MS = 100;

/**
 * Returns whether `deadlineMs`, on the phone's clock, has passed, and then reports the timeout to get the solution.
 * After a failed move, the report waits for `move.reset`.
 */
export function useTimeoutReport(
  move: ShowdownMoveMutation,
  questionIndex: number,
  deadlineMs: number | undefined,
): boolean {
  const { mutate: sendMove, isPending, isError } = move;
  const isOnline = useIsOnline();
  const hasTimedOut = useClock(
    () => deadlineMs !== undefined && Date.now() >= deadlineMs,
    deadlineMs !== undefined && CHECK_INTERVAL_MS,
  );
  const shouldReport = hasTimedOut && isOnline && !isPending && !isError;
  useEffect(() => {
    if (shouldReport) sendMove({ action: 'answer', questionIndex });
  }, [shouldReport, questionIndex, sendMove]);
  return hasTimedOut;
}
