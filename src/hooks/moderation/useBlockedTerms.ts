import { useMutation } from '@tanstack/react-query';
import { usePlatform } from '../../platform';
import { showToast } from '../../services/toast';
import { useApi, useInvalidateQueries, usePagedQuery } from '../api';

export function useBlockedTerms() {
  return usePagedQuery('/moderation/blocked-terms', {});
}

export function useAddBlockedTerm() {
  const api = useApi();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: (term: string) => api.post('/moderation/blocked-terms', { body: { term } }),
    meta: { showsOwnError: true },
    onSuccess() {
      showToast('Term blocked');
      return invalidateQueries('/moderation/blocked-terms', '/moderation/actions');
    },
  });
}

/** Asks for confirmation, then allows the term again. */
export function useRemoveBlockedTerm() {
  const api = useApi();
  const invalidateQueries = useInvalidateQueries();
  const { dialogs } = usePlatform();
  return useMutation({
    async mutationFn(term: string) {
      if (!(await dialogs.confirm({ title: `Allow “${term}” again?`, confirmLabel: 'Allow it' }))) return;
      await api.delete('/moderation/blocked-terms/{term}', { path: { term } });
      await invalidateQueries('/moderation/blocked-terms', '/moderation/actions');
    },
  });
}
