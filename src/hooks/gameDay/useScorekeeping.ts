import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { Game, GameStateInput } from '../../api/schema';
import { usePlatform } from '../../platform';
import { showToast } from '../../services/toast';
import { useApi, useInvalidateQueries } from '../api';
import { getGameQueryKey } from './useGame';

function getGameState(game: Game): GameStateInput {
  const { status, homeScore, awayScore, period, clock, down, distance, possession } = game;
  return { status, homeScore, awayScore, period, clock, down, distance, possession };
}

/** Holds a scorekeeper's unpublished changes. Without any, `state` follows the game. */
export function useScorekeeping(game: Game) {
  const api = useApi();
  const queryClient = useQueryClient();
  const invalidateQueries = useInvalidateQueries();
  const { triggerHaptic } = usePlatform();
  const [draft, setDraft] = useState<GameStateInput>();
  const state = draft ?? getGameState(game);
  const path = { gameId: game.id };

  async function storeGame(savedGame: Game, message: string): Promise<void> {
    const queryKey = getGameQueryKey(game.id);
    // A poll that started before the save would bring back the old score.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, savedGame);
    void invalidateQueries('/game-day', '/games');
    triggerHaptic('success');
    showToast(message);
  }

  const publish = useMutation({
    mutationFn: (body: GameStateInput) => api.put('/games/{gameId}/override', { path, body }),
    async onSuccess(savedGame, body) {
      await storeGame(savedGame, 'Published');
      // Changes made while the request was in flight stay in the draft.
      setDraft(current => (current === body ? undefined : current));
    },
  });

  const release = useMutation({
    mutationFn: () => api.delete('/games/{gameId}/override', { path }),
    onSuccess: savedGame => storeGame(savedGame, 'Released to the feed'),
  });

  function changeState(changes: Partial<GameStateInput>): void {
    triggerHaptic('selection');
    // A scheduled game has no scoreboard, so editing one starts the game.
    setDraft({ ...state, status: state.status === 'scheduled' ? 'live' : state.status, ...changes });
  }

  return { state, hasChanges: draft !== undefined, changeState, publish, release };
}
