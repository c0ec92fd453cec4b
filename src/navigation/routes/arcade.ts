import type { CoinAnnouncement } from '../../api/schema';
import { ArcadeRulesScreen } from '../../screens/arcade/ArcadeRulesScreen';
import { CoinHistoryScreen } from '../../screens/arcade/CoinHistoryScreen';
import { LeaderboardScreen } from '../../screens/arcade/LeaderboardScreen';
import { PollScreen } from '../../screens/arcade/PollScreen';
import { SettledCoinsScreen } from '../../screens/arcade/SettledCoinsScreen';
import { StreakScreen } from '../../screens/arcade/StreakScreen';
import { TriviaScreen } from '../../screens/arcade/TriviaScreen';
import type { Routes } from './RouteDefinition';

export type ArcadeParamList = {
  Trivia: undefined;
  Poll: undefined;
  Leaderboard: undefined;
  CoinHistory: undefined;
  ArcadeRules: undefined;
  Streak: undefined;
  SettledCoins: { announcements: CoinAnnouncement[] };
};

export const arcadeRoutes: Routes<ArcadeParamList> = {
  Trivia: { component: TriviaScreen, path: 'arcade/trivia' },
  Poll: { component: PollScreen, path: 'arcade/poll' },
  Leaderboard: { component: LeaderboardScreen, path: 'leaderboard' },
  CoinHistory: { component: CoinHistoryScreen, path: 'coins' },
  ArcadeRules: { component: ArcadeRulesScreen, path: 'arcade/rules' },
  Streak: { component: StreakScreen, path: 'arcade/streak' },
  SettledCoins: { component: SettledCoinsScreen, presentation: 'sheet' },
};
