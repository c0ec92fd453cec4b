import type { Routes } from './RouteDefinition';

export type ShowsParamList = {
  Shows: undefined;
  Show: { showId: string };
  ManageShows: undefined;
  ShowEditor: { showId?: string } | undefined;
};

export const showsRoutes: Routes<ShowsParamList> = {};
