import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import type { Profile, ProfileInput } from '../../api/schema';
import { getQueryKey, useApi, useApiQuery } from '../api';
import { useSessionStatus } from '../auth/useSession';

export const profileQueryKey = getQueryKey('/me', {});

export const ProfileContext = createContext<Profile | undefined>(undefined);

/** Returns the signed-in user's profile. Signed-in screens mount only after it has loaded. */
export function useProfile(): Profile {
  const profile = useContext(ProfileContext);
  if (!profile) throw new Error('useProfile requires a signed-in user');
  return profile;
}

export function useProfileQuery() {
  const api = useApi();
  return useQuery({
    queryKey: profileQueryKey,
    queryFn: () => api.get('/me'),
    enabled: useSessionStatus() === 'signedIn',
  });
}

/** Refetches a stale profile whenever the calling screen comes into focus. */
export function useProfileRefresh(): void {
  useApiQuery('/me', {});
}

export function useUpdateProfile() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ProfileInput) => api.patch('/me', { body }),
    onSuccess(profile) {
      // The handle, flair and favorite sports appear in most other responses.
      void queryClient.invalidateQueries({ refetchType: 'none' });
      queryClient.setQueryData(profileQueryKey, profile);
    },
  });
}
