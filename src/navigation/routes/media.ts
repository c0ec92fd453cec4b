import type { Routes } from './RouteDefinition';

export type MediaParamList = Record<never, never>;

export const mediaRoutes: Routes<MediaParamList> = {};
