import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { PickemMatchup, PickemMove, PickemPickInput, PickemWeek } from '../../api/schema';
import { SECOND_MS } from '../../utils/time';
import { getQueryKey, useApi, useApiQuery } from '../api';
import { useBalanceRefresh } from '../arcade/useBalanceRefresh';
import { useScorePollInterval } from '../gameDay/useScorePollInterval';
import { useHasPassed } from '../useClock';
import { usePickQueue } from './usePickQueue';

const SETTLEMENT_POLL_INTERVAL_MS = 3 * SECOND_MS;
const currentWeekQueryKey = getQueryKey('/arcade/pickem', {});

function isAwaitingSettlement({ game, pick }: PickemMatchup): boolean {
  return pick?.outcome === 'pending' && (game.status === 'final' || game.status === 'canceled');
}

function useWeekPollInterval(week: PickemWeek | undefined): number | false {
  const matchups = week?.matchups ?? [];
  const scorePollInterval = useScorePollInterval(matchups.map(({ game }) => game));
  return scorePollInterval || (matchups.some(isAwaitingSettlement) && SETTLEMENT_POLL_INTERVAL_MS);
}

/** Reads this week's slate, and the next one once the week ends. */
export function useCurrentPickemWeek() {
  const refetchInterval = useWeekPollInterval(useQueryClient().getQueryData(currentWeekQueryKey));
  const query = useApiQuery('/arcade/pickem', {}, { refetchInterval });
  const { data, refetch } = query;
  useBalanceRefresh(data?.seasonRecord.coins);

  const isWeekOver = useHasPassed(data?.endsAt);
  useEffect(() => {
    if (isWeekOver) void refetch();
  }, [isWeekOver, refetch]);

  return query;
}

export function usePickemWeek(weekStart: string) {
  const parameters = { path: { weekStart } };
  const week = useQueryClient().getQueryData(getQueryKey('/arcade/pickem/weeks/{weekStart}', parameters));
  const refetchInterval = useWeekPollInterval(week);
  return useApiQuery('/arcade/pickem/weeks/{weekStart}', parameters, { refetchInterval });
}

export function usePickemHistory() {
  return useApiQuery('/arcade/pickem/weeks', {});
}

export function useSavePick() {
  const api = useApi();
  const queryClient = useQueryClient();
  return usePickQueue<PickemPickInput, PickemMove>({
    queryKey: currentWeekQueryKey,
    sendPick: ({ arcadeGameId, body }) =>
      api.put('/arcade/pickem/{arcadeGameId}/pick', { path: { arcadeGameId }, body }),
    storeMove: ({ pick }, { arcadeGameId }) =>
      queryClient.setQueryData(
        currentWeekQueryKey,
        week =>
          week && {
            ...week,
            matchups: week.matchups.map(matchup =>
              matchup.id === arcadeGameId ? { ...matchup, pick } : matchup,
            ),
          },
      ),
  });
}
