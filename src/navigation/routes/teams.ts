import { ProspectEditorScreen } from '../../screens/recruiting/ProspectEditorScreen';
import { RecruitingScreen } from '../../screens/recruiting/RecruitingScreen';
import { PlayerScreen } from '../../screens/teams/PlayerScreen';
import { TeamsScreen } from '../../screens/teams/TeamsScreen';
import type { Routes } from './RouteDefinition';

export type TeamsParamList = {
  Teams: undefined;
  Player: { playerId: string };
  Recruiting: undefined;
  /** Without `prospectId`, it adds a prospect, starting in `sportId`. */
  ProspectEditor: { prospectId?: string; sportId?: string } | undefined;
};

export const teamsRoutes: Routes<TeamsParamList> = {
  Teams: { component: TeamsScreen, path: 'teams' },
  Player: { component: PlayerScreen, path: 'players/:playerId' },
  Recruiting: { component: RecruitingScreen, path: 'recruiting' },
  ProspectEditor: { component: ProspectEditorScreen, path: 'recruiting/edit' },
};
