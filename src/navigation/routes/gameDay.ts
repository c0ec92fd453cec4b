import { AllGamesScreen } from '../../screens/gameDay/AllGamesScreen';
import { GameScreen } from '../../screens/gameDay/GameScreen';
import { ScorekeepingScreen } from '../../screens/gameDay/ScorekeepingScreen';
import type { Routes } from './RouteDefinition';

export type GameDayParamList = {
  /** `segment` is the label of the segment to open. */
  Game: { gameId: string; segment?: string };
  AllGames: { sportId: string };
  Scorekeeping: { gameId: string };
};

export const gameDayRoutes: Routes<GameDayParamList> = {
  Game: { component: GameScreen, path: 'games/:gameId' },
  AllGames: { component: AllGamesScreen, path: 'sports/:sportId/games' },
  Scorekeeping: { component: ScorekeepingScreen, path: 'games/:gameId/score' },
};
