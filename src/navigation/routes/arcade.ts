import type { Routes } from './RouteDefinition';

export type ArcadeParamList = {
  CoinHistory: undefined;
  ArcadeRules: undefined;
  Streak: undefined;
};

export const arcadeRoutes: Routes<ArcadeParamList> = {};
