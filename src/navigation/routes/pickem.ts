import type { Routes } from './RouteDefinition';

export type PickemParamList = {
  Pickem: undefined;
  Predictions: undefined;
};

export const pickemRoutes: Routes<PickemParamList> = {};
