import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { MINUTE_MS } from '../../utils/time';
import { useApi } from '../api';

/** Well under the gap of 30 minutes that separates two visits. */
const HEARTBEAT_INTERVAL_MS = 5 * MINUTE_MS;

/** Tells the server when the app is in use, from which it derives the catch-up window. */
export function useActivityReports(): void {
  const api = useApi();

  useEffect(() => {
    let heartbeat: ReturnType<typeof setInterval> | undefined;
    let wasInForeground = false;

    function reportActivity(): void {
      // The next report replaces a lost one.
      api.post('/me/activity').catch(() => {});
    }

    // A push can launch the app in the background, which is not a visit.
    function applyAppState(state: AppStateStatus): void {
      const isInForeground = state !== 'background';
      if (isInForeground === wasInForeground) return;
      wasInForeground = isInForeground;
      reportActivity();
      if (isInForeground) heartbeat = setInterval(reportActivity, HEARTBEAT_INTERVAL_MS);
      else clearInterval(heartbeat);
    }

    applyAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', applyAppState);
    return () => {
      subscription.remove();
      clearInterval(heartbeat);
    };
  }, [api]);
}
