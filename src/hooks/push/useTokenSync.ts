import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePlatform } from '../../platform';
import { useApi } from '../api';
import { ActivityTokenReporter } from './ActivityTokenReporter';
import { registrationQueryKey } from './useDeviceRegistration';

/** Handles new tokens, in the background too, and ends the phone's Live Activities at sign-out. */
export function useTokenSync(): void {
  const api = useApi();
  const { pushGateway } = usePlatform();
  const queryClient = useQueryClient();

  useEffect(() => {
    const reporter = new ActivityTokenReporter(api, pushGateway);
    const unsubscribe = pushGateway.subscribeToTokens(update => {
      if (update.kind === 'activity') reporter.addToken(update.gameId, update.token);
      else void queryClient.invalidateQueries({ queryKey: registrationQueryKey });
    });
    return () => {
      unsubscribe();
      if (api.session.status.getValue() === 'signedOut') reporter.endActivities();
      reporter.stopReporting();
    };
  }, [api, pushGateway, queryClient]);
}
