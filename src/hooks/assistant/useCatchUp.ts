import { useQuery } from '@tanstack/react-query';
import { useApi } from '../api';

/** Requests one recap each time that the sheet opens, because a request can call the model. */
export function useCatchUp() {
  const api = useApi();
  return useQuery({
    queryKey: ['/catch-up'],
    queryFn: () => api.post('/catch-up'),
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    refetchOnWindowFocus: false,
    meta: { isTransient: true },
  });
}
