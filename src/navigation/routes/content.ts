import type { Routes } from './RouteDefinition';

export type ContentParamList = {
  ArcadeContent: undefined;
};

export const contentRoutes: Routes<ContentParamList> = {};
