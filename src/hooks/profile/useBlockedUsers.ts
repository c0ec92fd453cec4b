import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { UserSummary } from '../../api/schema';
import { usePlatform } from '../../platform';
import { showToast } from '../../services/toast';
import { useApi, usePagedQuery } from '../api';

export function useBlockedUsers() {
  return usePagedQuery('/me/blocked-users', {});
}

/** Asks for confirmation, then blocks. The mutation's result is false when the user cancels. */
export function useBlockUser() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { dialogs } = usePlatform();
  return useMutation({
    async mutationFn(user: UserSummary) {
      const isConfirmed = await dialogs.confirm({
        title: `Block ${user.handle}?`,
        message: "You won't see their posts or messages, and you won't be matched in Showdown.",
        confirmLabel: 'Block',
        destructive: true,
      });
      if (!isConfirmed) return false;
      await api.put('/me/blocked-users/{userId}', { path: { userId: user.id } });
      showToast(`Blocked ${user.handle}`);
      void queryClient.invalidateQueries();
      return true;
    },
  });
}

export function useUnblockUser() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (user: UserSummary) =>
      api.delete('/me/blocked-users/{userId}', { path: { userId: user.id } }),
    onSuccess(_, user) {
      showToast(`Unblocked ${user.handle}`);
      return queryClient.invalidateQueries();
    },
  });
}
