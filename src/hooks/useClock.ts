import { useCallback, useSyncExternalStore } from 'react';
import { getServerTime } from '../utils/serverClock';
import { SECOND_MS } from '../utils/time';
import { useIsScreenActive } from './useIsScreenActive';

/**
 * Derives a value from the server's time, and renders again only when that value changes.
 * An `intervalMs` of false stops the timer.
 */
export function useClock<Value extends string | number | boolean>(
  deriveValue: (nowMs: number) => Value,
  intervalMs: number | false = SECOND_MS,
): Value {
  const isScreenActive = useIsScreenActive();
  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      if (!isScreenActive || intervalMs === false) return () => {};
      const interval = setInterval(onTick, intervalMs);
      return () => clearInterval(interval);
    },
    [isScreenActive, intervalMs],
  );
  return useSyncExternalStore(subscribeToTicks, () => deriveValue(getServerTime()));
}

export function useHasPassed(timestamp: string | undefined): boolean {
  return useClock(
    nowMs => timestamp !== undefined && nowMs >= Date.parse(timestamp),
    timestamp !== undefined && SECOND_MS,
  );
}
