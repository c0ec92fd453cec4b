import { useMutation } from '@tanstack/react-query';
import type { UserSummary } from '../../api/schema';
import { showToast } from '../../services/toast';
import { useApi, useApiQuery, useInvalidateQueries, usePagedQuery } from '../api';

function useInvalidateMutes() {
  const invalidateQueries = useInvalidateQueries();
  return () =>
    invalidateQueries(
      '/moderation/mutes',
      '/moderation/mutes/{userId}',
      '/moderation/reports',
      '/moderation/actions',
    );
}

export function useMutedUsers() {
  return usePagedQuery('/moderation/mutes', {});
}

export function useMuteStatus(userId: string) {
  return useApiQuery('/moderation/mutes/{userId}', { path: { userId } });
}

/** The mutation's argument is the duration in hours. */
export function useMuteUser(user: UserSummary) {
  const api = useApi();
  const invalidateMutes = useInvalidateMutes();
  return useMutation({
    mutationFn: (durationHours: number) =>
      api.put('/moderation/mutes/{userId}', { path: { userId: user.id }, body: { durationHours } }),
    meta: { showsOwnError: true },
    onSuccess() {
      showToast(`Muted ${user.handle}`);
      return invalidateMutes();
    },
  });
}

export function useUnmuteUser(user: UserSummary) {
  const api = useApi();
  const invalidateMutes = useInvalidateMutes();
  return useMutation({
    mutationFn: () => api.delete('/moderation/mutes/{userId}', { path: { userId: user.id } }),
    onSuccess() {
      showToast(`Unmuted ${user.handle}`);
      return invalidateMutes();
    },
  });
}
