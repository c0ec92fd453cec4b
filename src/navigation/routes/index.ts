import type { NavigatorScreenParams } from '@react-navigation/native';
import { MainTabs, type TabParamList } from '../MainTabs';
import { legalRoutes, type AuthParamList } from './auth';
import { arcadeRoutes, type ArcadeParamList } from './arcade';
import { assistantRoutes, type AssistantParamList } from './assistant';
import { communityRoutes, type CommunityParamList } from './community';
import { contentRoutes, type ContentParamList } from './content';
import { gameDayRoutes, type GameDayParamList } from './gameDay';
import { mediaRoutes, type MediaParamList } from './media';
import { moderationRoutes, type ModerationParamList } from './moderation';
import { newsRoutes, type NewsParamList } from './news';
import { pickemRoutes, type PickemParamList } from './pickem';
import { pushRoutes, type PushParamList } from './push';
import { rewardsRoutes, type RewardsParamList } from './rewards';
import type { RouteTable } from './RouteDefinition';
import { settingsRoutes, type SettingsParamList } from './settings';
import { showdownRoutes, type ShowdownParamList } from './showdown';
import { showsRoutes, type ShowsParamList } from './shows';
import { teamsRoutes, type TeamsParamList } from './teams';
import { wordRoutes, type WordParamList } from './word';

export type StackParamList = { Tabs: NavigatorScreenParams<TabParamList> } & AuthParamList &
  ArcadeParamList &
  AssistantParamList &
  CommunityParamList &
  ContentParamList &
  GameDayParamList &
  MediaParamList &
  ModerationParamList &
  NewsParamList &
  PickemParamList &
  PushParamList &
  RewardsParamList &
  SettingsParamList &
  ShowdownParamList &
  ShowsParamList &
  TeamsParamList &
  WordParamList;

export const signedInRoutes: RouteTable = {
  Tabs: { component: MainTabs },
  ...legalRoutes,
  ...arcadeRoutes,
  ...assistantRoutes,
  ...communityRoutes,
  ...contentRoutes,
  ...gameDayRoutes,
  ...mediaRoutes,
  ...moderationRoutes,
  ...newsRoutes,
  ...pickemRoutes,
  ...pushRoutes,
  ...rewardsRoutes,
  ...settingsRoutes,
  ...showdownRoutes,
  ...showsRoutes,
  ...teamsRoutes,
  ...wordRoutes,
};

export function isSheetRoute(name: string): boolean {
  return signedInRoutes[name]?.presentation === 'sheet';
}
