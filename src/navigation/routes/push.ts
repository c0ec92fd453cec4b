import type { Routes } from './RouteDefinition';

export type PushParamList = {
  NotificationSettings: undefined;
  FollowedGames: undefined;
};

export const pushRoutes: Routes<PushParamList> = {};
