import type { Routes } from './RouteDefinition';

export type NewsParamList = {
  InsiderFeed: undefined;
  Media: undefined;
  InsiderDesk: undefined;
};

export const newsRoutes: Routes<NewsParamList> = {};
