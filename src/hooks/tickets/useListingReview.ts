import { useMutation } from '@tanstack/react-query';
import { showToast } from '../../services/toast';
import { useApi, usePagedQuery } from '../api';
import { useInvalidateThreadLists } from '../community/useThreads';

/** Reads the listings that await a moderator. Each page has their `totalCount`. */
export function usePendingListings() {
  return usePagedQuery('/pending-ticket-listings', {}, { meta: { isTransient: true } });
}

/** Reviews one revision of a listing. A refusal also refetches the queue, which then shows the current revision. */
export function useListingReview(threadId: string, revision: number) {
  const api = useApi();
  const invalidateThreadLists = useInvalidateThreadLists();
  const path = { threadId };
  const approval = useMutation({
    mutationFn: () => api.post('/ticket-listings/{threadId}/approval', { path, body: { revision } }),
    onSuccess: () => showToast('Listing approved'),
    onSettled: invalidateThreadLists,
  });
  const rejection = useMutation({
    mutationFn: (reason: string) =>
      api.post('/ticket-listings/{threadId}/rejection', { path, body: { revision, reason } }),
    onSuccess: () => showToast('Listing rejected'),
    onSettled: invalidateThreadLists,
  });
  return { approval, rejection };
}
