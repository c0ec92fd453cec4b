import { getServerTime } from '../../utils/serverClock';
import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import { useApiQuery } from '../api';
import { isGameActive } from '../gameDay/useScorePollInterval';

const LIVE_POLL_INTERVAL_MS = 10 * SECOND_MS;

export function useHomeFeed() {
  return useApiQuery(
    '/home',
    {},
    {
      refetchInterval: ({ state: { data } }) =>
        data?.game && isGameActive(data.game, getServerTime()) ? LIVE_POLL_INTERVAL_MS : MINUTE_MS,
    },
  );
}
