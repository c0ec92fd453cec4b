import type { Show } from '../../api/schema';
import { SECOND_MS } from '../../utils/time';
import { useApiQuery, usePagedQuery } from '../api';
import { useProfile } from '../profile/useProfile';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

export function useShows() {
  return usePagedQuery('/shows', {}, { refetchInterval: POLL_INTERVAL_MS });
}

export function useManagedShows() {
  return usePagedQuery('/managed-shows', {});
}

export function useShow(showId: string) {
  return useApiQuery(
    '/shows/{showId}',
    { path: { showId } },
    {
      // The chat socket announces changes until the show ends. The replay arrives after that.
      refetchInterval: ({ state: { data } }) =>
        data?.state === 'ended' && !data.replayUrl && POLL_INTERVAL_MS,
    },
  );
}

export function useCanManageShow({ host }: Show): boolean {
  const { id, role } = useProfile();
  return role === 'moderator' || (role === 'insider' && host?.id === id);
}
