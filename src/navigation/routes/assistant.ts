import type { Routes } from './RouteDefinition';

export type AssistantParamList = {
  Assistant: undefined;
  CatchUp: undefined;
};

export const assistantRoutes: Routes<AssistantParamList> = {};
