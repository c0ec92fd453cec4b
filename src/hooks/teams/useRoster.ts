import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Sport } from '../../api/schema';
import { DAY_MS } from '../../utils/time';
import { getQueryKey, useApi, useApiQuery } from '../api';

const ROSTER_PATH = '/sports/{sportId}/roster';

export function useRoster(sportId: string) {
  return useApiQuery(ROSTER_PATH, { path: { sportId } });
}

/** Puts every sport's roster in the offline cache, whether or not the fan opens it. */
export function usePrefetchRosters(sports: Sport[]): void {
  const api = useApi();
  const queryClient = useQueryClient();
  useEffect(() => {
    for (const sport of sports) {
      const parameters = { path: { sportId: sport.id } };
      void queryClient.prefetchQuery({
        queryKey: getQueryKey(ROSTER_PATH, parameters),
        queryFn: () => api.get(ROSTER_PATH, parameters),
        staleTime: DAY_MS,
      });
    }
  }, [api, queryClient, sports]);
}
