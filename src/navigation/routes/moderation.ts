import type { Routes } from './RouteDefinition';

export type ModerationParamList = {
  ModerationQueue: undefined;
  Report: { targetId: string };
};

export const moderationRoutes: Routes<ModerationParamList> = {};
