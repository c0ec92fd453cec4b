import { focusManager, onlineManager, useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { usePlatform } from '../platform';
import { clearUserData } from '../services/clearUserData';
import { useApi } from './api';
import { useSessionStatus } from './auth/useSession';

/** Connects the session and the query cache to launch, connectivity, foregrounding and sign-out. */
export function useAppLifecycle(): void {
  const { session } = useApi();
  const { connectivity, hideSplashScreen } = usePlatform();
  const queryClient = useQueryClient();
  const sessionStatus = useSessionStatus();
  const isRestoringCache = useIsRestoring();

  useEffect(() => {
    void session.restore();
    hideSplashScreen();
  }, [session, hideSplashScreen]);

  useEffect(
    () =>
      connectivity.subscribe(isOnline => {
        onlineManager.setOnline(isOnline);
        if (isOnline) void session.revokeEndedSession();
      }),
    [connectivity, session],
  );

  useEffect(() => {
    const applyAppState = (state: AppStateStatus) => focusManager.setFocused(state !== 'background');
    // A push can launch the app in the background, and no change event reports that.
    applyAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', applyAppState);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (sessionStatus === 'signedOut' && !isRestoringCache) void clearUserData(queryClient);
  }, [sessionStatus, isRestoringCache, queryClient]);
}
