import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { PlayReceipt } from '../../api/schema';
import { usePlatform } from '../../platform';
import { usePlayMove } from '../arcade/usePlayMove';

interface QueuedPick<Body> {
  arcadeGameId: string;
  body: Body;
}

interface PickQueueOptions<Body, Move> {
  /** The query that holds the stored picks. */
  queryKey: QueryKey;
  sendPick(pick: QueuedPick<Body>): Promise<Move>;
  storeMove(move: Move, pick: QueuedPick<Body>): void;
}

/**
 * Sends picks one at a time, in the order of the taps. A pick is pending until the server answers,
 * and only an accepted one reaches the cache, so a failure leaves the stored pick showing.
 */
export function usePickQueue<Body, Move extends { receipt: PlayReceipt }>({
  queryKey,
  sendPick,
  storeMove,
}: PickQueueOptions<Body, Move>) {
  const queryClient = useQueryClient();
  const { triggerHaptic } = usePlatform();
  const [pendingPicks, setPendingPicks] = useState<QueuedPick<Body>[]>([]);
  const lastRequest = useRef(Promise.resolve());
  const reloadGame = () => void queryClient.invalidateQueries({ queryKey });

  const { move, session } = usePlayMove({
    async sendMove(pick: QueuedPick<Body>): Promise<Move> {
      const result = await sendPick(pick);
      // A read that began before the pick was stored would overwrite it.
      await queryClient.cancelQueries({ queryKey });
      return result;
    },
    onMove: storeMove,
    reloadGame,
  });

  async function submitPick(pick: QueuedPick<Body>) {
    try {
      await move.mutateAsync(pick);
    } catch {
      // The mutation has shown the error.
      triggerHaptic('error');
      reloadGame();
    }
    setPendingPicks(picks => picks.filter(other => other !== pick));
  }

  function enqueuePick(arcadeGameId: string, body: Body) {
    const pick = { arcadeGameId, body };
    triggerHaptic('selection');
    setPendingPicks(picks => [pick, ...picks]);
    lastRequest.current = lastRequest.current.then(() => submitPick(pick));
  }

  /** Returns the game's latest pick that the server has not answered yet. */
  function getPendingPick(arcadeGameId: string): Body | undefined {
    return pendingPicks.find(pick => pick.arcadeGameId === arcadeGameId)?.body;
  }

  return { enqueuePick, getPendingPick, session };
}
