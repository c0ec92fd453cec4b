import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { LeaderboardPeriod } from '../../api/schema';
import { getQueryKey, useApi, useApiQuery, usePagedQuery } from '../api';
import { profileQueryKey } from '../profile/useProfile';
import { useBalanceRefresh } from './useBalanceRefresh';
import { useHasPassed } from '../useClock';

export const overviewQueryKey = getQueryKey('/arcade', {});

export function useArcadeOverview() {
  const queryClient = useQueryClient();
  const query = useApiQuery('/arcade', {});
  const { data, refetch } = query;

  // A settlement changes the balance without a request from this phone.
  const coins = data?.coins;
  useEffect(() => {
    if (coins !== undefined && coins !== queryClient.getQueryData(profileQueryKey)?.coins) {
      void queryClient.invalidateQueries({ queryKey: profileQueryKey });
    }
  }, [coins, queryClient]);

  const isDayOver = useHasPassed(data?.resetsAt);
  useEffect(() => {
    if (!isDayOver) return;
    void refetch();
    // Midnight ends the streak of a fan who did not play.
    void queryClient.invalidateQueries({ queryKey: profileQueryKey });
  }, [isDayOver, refetch, queryClient]);

  return query;
}

export function useArcadeStatistics() {
  return useApiQuery('/arcade/statistics', {});
}

export function useCoinHistory() {
  const query = usePagedQuery('/me/coin-transactions', {});
  useBalanceRefresh(query.dataUpdatedAt);
  return query;
}

export function useLeaderboard(period: LeaderboardPeriod) {
  return usePagedQuery('/leaderboards/{period}', { path: { period } });
}

export function useDismissAnnouncements() {
  const api = useApi();
  const queryClient = useQueryClient();
  const clearAnnouncements = () =>
    void queryClient.setQueryData(
      overviewQueryKey,
      overview => overview && { ...overview, announcements: [] },
    );
  return useMutation({
    mutationFn: (gameIds: string[]) => api.post('/arcade/announcements/dismissals', { body: { gameIds } }),
    onMutate: clearAnnouncements,
    onSuccess: clearAnnouncements,
    // After a failure, the next visit announces the same coins.
    meta: { showsOwnError: true },
  });
}
