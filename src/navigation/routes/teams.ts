import type { Routes } from './RouteDefinition';

export type TeamsParamList = {
  Teams: undefined;
  Player: { playerId: string };
  Recruiting: undefined;
};

export const teamsRoutes: Routes<TeamsParamList> = {};
