import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Game, GameStatus } from '../../api/schema';
import { getServerTime } from '../../utils/serverClock';
import { getQueryKey, useApiQuery, usePagedQuery } from '../api';
import { isGameActive, useScorePollInterval } from './useScorePollInterval';

const MAX_PAGE_SIZE = 100;

/** Reads a sport's schedule and polls. While a game is active, it polls the current games and merges them in. */
export function useGameDay(sportId: string) {
  const queryClient = useQueryClient();
  const gameDayQuery = useApiQuery('/game-day', { query: { sportId } });
  const refetchInterval = useScorePollInterval(gameDayQuery.data?.games ?? []);
  const { data: currentPage } = useApiQuery(
    '/games',
    { query: { sportId, current: true, limit: MAX_PAGE_SIZE } },
    { enabled: refetchInterval !== false, refetchInterval, meta: { isTransient: true } },
  );

  useEffect(() => {
    const queryKey = getQueryKey('/game-day', { query: { sportId } });
    const gameDay = queryClient.getQueryData(queryKey);
    if (!gameDay || !currentPage) return;
    const updates = new Map(currentPage.items.map(game => [game.id, game]));
    const games = gameDay.games.map(game => pickNewerGame(game, updates.get(game.id)));
    queryClient.setQueryData(queryKey, { ...gameDay, games });
    // A game that is postponed or moved leaves the current games without a last update.
    if (games.some(game => isGameActive(game, getServerTime()) && !updates.has(game.id))) {
      void queryClient.invalidateQueries({ queryKey });
    }
  }, [currentPage, queryClient, sportId]);

  return gameDayQuery;
}

function pickNewerGame(game: Game, update: Game | undefined): Game {
  return update && update.revision >= game.revision ? update : game;
}

export function useGameList(sportId: string, status: GameStatus) {
  return usePagedQuery('/games', { query: { sportId, status } });
}
