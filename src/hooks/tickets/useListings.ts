import { useMutation } from '@tanstack/react-query';
import type { TicketListingInput } from '../../api/schema';
import { showToast } from '../../services/toast';
import { useApi, useApiQuery, useInvalidateQueries, usePagedQuery } from '../api';
import { useRefreshMute } from '../community/useMute';
import { usePostDraft } from '../community/usePostDraft';
import { useInvalidateThreadLists, useStoreThread } from '../community/useThreads';

export type ListingValues = Required<TicketListingInput>;

const emptyListing: ListingValues = { gameId: '', section: '', quantity: 2, faceValueNote: '', details: '' };

export function useAvailableListings(gameId: string | undefined) {
  return usePagedQuery('/ticket-listings', { query: { gameId } });
}

export function useOwnListings() {
  return usePagedQuery('/me/ticket-listings', {});
}

export function useTicketGames() {
  return useApiQuery('/ticket-games', {}, { select: ({ items }) => items });
}

/** Holds the draft of a new listing, and the mutation that submits it. */
export function useListingDraft() {
  const api = useApi();
  const storeThread = useStoreThread();
  const { form, clearDraft, handleSendError } = usePostDraft('ticket-listing', emptyListing);
  const creation = useMutation({
    mutationFn: ({ idempotencyKey, ...body }: ListingValues & { idempotencyKey: string }) =>
      api.post('/ticket-listings', { header: { 'Idempotency-Key': idempotencyKey }, body }),
    onSuccess(thread) {
      clearDraft();
      storeThread(thread);
    },
    onError: handleSendError,
  });
  return { form, creation };
}

export function useUpdateListing(threadId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: ListingValues) => api.put('/ticket-listings/{threadId}', { path: { threadId }, body }),
    onSuccess: useStoreThread(),
    onError: useRefreshMute(),
  });
}

export function useMarkListingSold(threadId: string) {
  const api = useApi();
  const invalidateQueries = useInvalidateQueries();
  const invalidateThreadLists = useInvalidateThreadLists();
  return useMutation({
    mutationFn: () => api.post('/ticket-listings/{threadId}/sale', { path: { threadId } }),
    onSuccess: () => showToast('Marked as sold'),
    onSettled: () => Promise.all([invalidateQueries('/threads/{threadId}'), invalidateThreadLists()]),
  });
}
