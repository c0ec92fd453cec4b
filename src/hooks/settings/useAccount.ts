import { useMutation } from '@tanstack/react-query';
import { usePlatform } from '../../platform';
import { showToast } from '../../services/toast';
import { HOUR_MS } from '../../utils/time';
import { useApi, useApiQuery } from '../api';

export function useContactEmail(): string | undefined {
  return useApiQuery('/contact', {}, { staleTime: HOUR_MS }).data?.email;
}

/** Asks for confirmation, then deletes the account and signs out. */
export function useDeleteAccount() {
  const api = useApi();
  const { dialogs } = usePlatform();
  return useMutation({
    async mutationFn(query: { deletePosts: boolean }) {
      const isConfirmed = await dialogs.confirm({
        title: query.deletePosts ? 'Delete your account and posts?' : 'Delete your account?',
        message: "This can't be undone.",
        confirmLabel: 'Delete',
        destructive: true,
      });
      if (!isConfirmed) return;
      await api.delete('/me', { query });
      showToast('Your account was deleted');
      await api.session.signOut();
    },
  });
}
