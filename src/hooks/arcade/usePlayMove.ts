import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { PlayReceipt } from '../../api/schema';
import { showToast } from '../../services/toast';
import { hasErrorCode } from '../../utils/errors';
import { getServerTime } from '../../utils/serverClock';
import { useInvalidateQueries } from '../api';
import { profileQueryKey } from '../profile/useProfile';
import { overviewQueryKey } from './useArcade';

/** What has happened since a game's screen opened. */
export interface PlaySession {
  weeklyRankAtStart: number | undefined;
  /** The receipt of a play that earned the streak bonus, until its celebration is dismissed. */
  bonusReceipt: PlayReceipt | null;
  dismissBonus(): void;
  wasRefusedAsLocked: boolean;
}

interface PlayMoveOptions<Input, Move> {
  sendMove(input: Input): Promise<Move>;
  /** Stores the move's result in the game's query. */
  onMove(move: Move, input: Input): void;
  /** Runs when another phone has already made this move. */
  reloadGame(): unknown;
  showsOwnError?: boolean;
  /** Holds back the new balance, which would reveal a win before the game's animation does. */
  receiptDelayMs?: number;
}

function isStillOpen({ state }: { state: { data?: { locksAt: string } } }): boolean {
  return !state.data || getServerTime() < Date.parse(state.data.locksAt);
}

/** Query options that keep a game on screen after midnight, until the fan asks for the new one. */
export const dailyGameQueryOptions = { refetchOnWindowFocus: isStillOpen, refetchOnReconnect: isStillOpen };

/** Sends one move of any arcade game, and brings the balance, streak and ranks up to date. */
export function usePlayMove<Input, Move extends { receipt: PlayReceipt }>(
  options: PlayMoveOptions<Input, Move>,
) {
  const queryClient = useQueryClient();
  const invalidateQueries = useInvalidateQueries();
  const [weeklyRankAtStart] = useState(() => queryClient.getQueryData(overviewQueryKey)?.weeklyRank);
  const [bonusReceipt, setBonusReceipt] = useState<PlayReceipt | null>(null);

  function applyReceipt(receipt: PlayReceipt) {
    const { balance, streakDays } = receipt;
    queryClient.setQueryData(
      profileQueryKey,
      profile => profile && { ...profile, coins: balance, streakDays },
    );
    void invalidateQueries(
      '/arcade',
      '/arcade/statistics',
      '/leaderboards/{period}',
      '/me/coin-transactions',
      '/rewards',
    );
    if (receipt.streakBonusCoins > 0) setBonusReceipt(receipt);
    else if (receipt.streakExtended)
      showToast(streakDays === 1 ? 'Streak started' : `${streakDays} day streak`);
  }

  const move = useMutation({
    mutationFn: (input: Input) => options.sendMove(input),
    onSuccess(result, input) {
      options.onMove(result, input);
      if (options.receiptDelayMs) setTimeout(() => applyReceipt(result.receipt), options.receiptDelayMs);
      else applyReceipt(result.receipt);
    },
    onError: error => hasErrorCode(error, 'already_answered') && options.reloadGame(),
    meta: { showsOwnError: options.showsOwnError },
  });

  const session: PlaySession = {
    weeklyRankAtStart,
    bonusReceipt,
    dismissBonus: () => setBonusReceipt(null),
    wasRefusedAsLocked: hasErrorCode(move.error, 'game_locked'),
  };
  return { move, session };
}
