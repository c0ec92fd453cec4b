import { ShowdownChallengeScreen } from '../../screens/showdown/ShowdownChallengeScreen';
import { ShowdownHistoryScreen } from '../../screens/showdown/ShowdownHistoryScreen';
import { ShowdownMatchScreen } from '../../screens/showdown/ShowdownMatchScreen';
import { ShowdownScreen } from '../../screens/showdown/ShowdownScreen';
import type { Routes } from './RouteDefinition';

export type ShowdownParamList = {
  Showdown: undefined;
  ShowdownChallenge: undefined;
  ShowdownHistory: undefined;
  ShowdownMatch: { gameId: string };
};

export const showdownRoutes: Routes<ShowdownParamList> = {
  Showdown: { component: ShowdownScreen, path: 'arcade/showdown' },
  ShowdownChallenge: { component: ShowdownChallengeScreen, path: 'arcade/showdown/challenge' },
  ShowdownHistory: { component: ShowdownHistoryScreen, path: 'arcade/showdown/history' },
  ShowdownMatch: { component: ShowdownMatchScreen, path: 'arcade/showdown/matches/:gameId' },
};
