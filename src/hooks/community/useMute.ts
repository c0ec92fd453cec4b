import { hasErrorCode } from '../../utils/errors';
import { useInvalidateQueries } from '../api';
import { useProfile } from '../profile/useProfile';
import { useHasPassed } from '../useClock';

/** Returns the end of the signed-in user's mute, or undefined as soon as no mute is running. */
export function useMutedUntil(): string | undefined {
  const { mutedUntil } = useProfile();
  return useHasPassed(mutedUntil) ? undefined : mutedUntil;
}

/** Returns a mutation's `onError`. It refetches the profile when the server reports a mute that the profile lacks. */
export function useRefreshMute(): (error: unknown) => void {
  const invalidateQueries = useInvalidateQueries();
  return error => {
    if (hasErrorCode(error, 'muted')) void invalidateQueries('/me');
  };
}
