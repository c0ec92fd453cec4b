import type { Routes } from './RouteDefinition';

export type WordParamList = {
  Word: undefined;
  NamePlayer: undefined;
};

export const wordRoutes: Routes<WordParamList> = {};
