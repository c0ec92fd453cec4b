import { HOUR_MS } from '../../utils/time';
import { useApiQuery } from '../api';
import { useProfile } from '../profile/useProfile';

/** Reads every sport, with the user's favorites first. */
export function useSports() {
  const { favoriteSportIds } = useProfile();
  return useApiQuery(
    '/sports',
    {},
    {
      staleTime: HOUR_MS,
      select: ({ items }) => [
        ...items.filter(sport => favoriteSportIds.includes(sport.id)),
        ...items.filter(sport => !favoriteSportIds.includes(sport.id)),
      ],
    },
  );
}

export function useSportName(sportId: string | undefined): string | undefined {
  return useSports().data?.find(({ id }) => id === sportId)?.name;
}
