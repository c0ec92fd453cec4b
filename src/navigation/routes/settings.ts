import type { Routes } from './RouteDefinition';

export type SettingsParamList = {
  Paywall: { nextPath?: string } | undefined;
  UserProfile: { userId: string };
};

export const settingsRoutes: Routes<SettingsParamList> = {};
