import type { Routes } from './RouteDefinition';

export type ShowdownParamList = {
  Showdown: undefined;
};

export const showdownRoutes: Routes<ShowdownParamList> = {};
