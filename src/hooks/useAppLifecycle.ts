import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager, useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '../platform';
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
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (sessionStatus !== 'signedOut' || isRestoringCache) return;
    queryClient.clear();
    void AsyncStorage.clear();
  }, [sessionStatus, isRestoringCache, queryClient]);
}
