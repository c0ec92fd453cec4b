import { useQueryClient } from '@tanstack/react-query';
import { getQueryKey, useApiQuery } from '../api';
import { useScorePollInterval } from './useScorePollInterval';

export function getGameQueryKey(gameId: string) {
  return getQueryKey('/games/{gameId}', { path: { gameId } });
}

/** Reads a game, and polls it while it is live or due to start. */
export function useGame(gameId: string) {
  const game = useQueryClient().getQueryData(getGameQueryKey(gameId));
  const refetchInterval = useScorePollInterval(game ? [game] : []);
  return useApiQuery('/games/{gameId}', { path: { gameId } }, { refetchInterval });
}

export function useGamePreview(gameId: string) {
  return useApiQuery('/games/{gameId}/preview', { path: { gameId } });
}

/** Returns a function that refetches the game page and whichever of its segments is open. */
export function useRefreshGamePage(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ type: 'active' });
}
