import { useMutation, useQueryClient } from '@tanstack/react-query';
import { usePlatform } from '../../platform';
import { showToast } from '../../services/toast';
import { SECOND_MS } from '../../utils/time';
import { useApi, useApiQuery, usePagedQuery } from '../api';
import { usePendingListings } from '../tickets/useListingReview';

const COUNT_POLL_INTERVAL_MS = 15 * SECOND_MS;

/** The mutation's argument is the reason. */
export function useCreateReport(targetId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (reason: string) => api.post('/reports', { body: { targetId, reason } }),
    meta: { showsOwnError: true },
    onSuccess() {
      showToast('Thanks. A moderator will take a look.');
      // The report may have hidden a thread that several lists show.
      void queryClient.invalidateQueries();
    },
  });
}

/** Returns what awaits review in each section of the queue. A count is undefined until it has loaded. */
export function useQueueCounts() {
  const counts = useApiQuery('/moderation/counts', {}, { refetchInterval: COUNT_POLL_INTERVAL_MS }).data;
  return {
    reports: counts?.reportedContentCount,
    listings: usePendingListings().data?.pages[0]?.totalCount,
    redemptions: counts?.redemptionCount,
  };
}

export function useReportedContent() {
  return usePagedQuery('/moderation/reports', {}, { meta: { isTransient: true } });
}

export function useApproveContent(targetId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/moderation/targets/{targetId}/approval', { path: { targetId } }),
    onSuccess: () => showToast('Approved. It stays up.'),
    onSettled: () => queryClient.invalidateQueries(),
  });
}

/** Asks for confirmation, then removes the content. The mutation's result is false when the moderator canceled. */
export function useRemoveContent(targetId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { dialogs } = usePlatform();
  return useMutation({
    async mutationFn() {
      const isConfirmed = await dialogs.confirm({
        title: 'Remove this for everyone?',
        message: "Any photos or clips are deleted too. This can't be undone.",
        confirmLabel: 'Remove for everyone',
        destructive: true,
      });
      if (!isConfirmed) return false;
      await api.post('/moderation/targets/{targetId}/removal', { path: { targetId } });
      showToast('Removed');
      return true;
    },
    onSettled: () => queryClient.invalidateQueries(),
  });
}
