import type { Routes } from './RouteDefinition';

export type CommunityParamList = {
  Board: { boardId: string };
  Thread: { threadId: string };
};

export const communityRoutes: Routes<CommunityParamList> = {};
