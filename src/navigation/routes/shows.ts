import type { Routes } from './RouteDefinition';

export type ShowsParamList = {
  Shows: undefined;
  Show: { showId: string };
};

export const showsRoutes: Routes<ShowsParamList> = {};
