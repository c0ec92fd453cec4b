import { useApiQuery } from '../api';

export function usePublicProfile(userId: string) {
  return useApiQuery('/users/{userId}', { path: { userId } });
}
