import type { Routes } from './RouteDefinition';

export type GameDayParamList = {
  Game: { gameId: string };
};

export const gameDayRoutes: Routes<GameDayParamList> = {};
