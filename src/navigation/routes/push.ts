import { FollowedGamesScreen } from '../../screens/push/FollowedGamesScreen';
import { NotificationSettingsScreen } from '../../screens/push/NotificationSettingsScreen';
import type { Routes } from './RouteDefinition';

export type PushParamList = {
  NotificationSettings: undefined;
  FollowedGames: undefined;
};

export const pushRoutes: Routes<PushParamList> = {
  NotificationSettings: { component: NotificationSettingsScreen, path: 'notifications' },
  FollowedGames: { component: FollowedGamesScreen, path: 'following' },
};
