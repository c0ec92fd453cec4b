import { screen } from '@testing-library/react-native';
import { findPhoneRuleViolations, renderScreen } from '../testing';
import { ArcadeSkeleton, QuestionSkeleton, StreakSkeleton } from './arcade/ArcadeSkeletons';
import { CatchUpSkeleton } from './assistant/CatchUpSkeleton';
import { ConversationSkeleton } from './assistant/ConversationSkeleton';
import { HistoryNoteSkeleton } from './assistant/HistoryNoteSkeleton';
import { PlansSkeleton } from './billing/PlansSkeleton';
import { BoardsSkeleton, PostListSkeleton, ThreadSkeleton } from './community/PostSkeletons';
import { ContentSkeleton } from './content/ContentSkeleton';
import {
  FollowedGamesSkeleton,
  GameListSkeleton,
  GameSkeleton,
  ScheduleSkeleton,
  ScorekeepingSkeleton,
  WeatherSkeleton,
} from './gameDay/GameSkeletons';
import { HomeSkeleton } from './home/HomeSkeleton';
import { LeaderboardSkeleton } from './leaderboard/LeaderboardSkeleton';
import { GallerySkeleton, PhotoSkeleton } from './media/PhotoSkeletons';
import { NamePlayerSkeleton } from './namePlayer/NamePlayerSkeleton';
import {
  ArticleListSkeleton,
  EpisodeListSkeleton,
  PostFeedSkeleton,
  ReaderSkeleton,
  VideoListSkeleton,
} from './news/NewsSkeletons';
import { PastWeekSkeleton, SeasonResultsSkeleton, WeekSlateSkeleton } from './pickem/PickemSkeletons';
import { PredictionsSkeleton } from './predictions/PredictionsSkeleton';
import { ProfileSkeleton, SportTilesSkeleton } from './profile/ProfileSkeletons';
import { RecruitingSkeleton } from './recruiting/RecruitingSkeleton';
import { CatalogSkeleton, RedemptionSkeleton } from './rewards/RewardSkeletons';
import { ShowdownSkeleton } from './showdown/ShowdownSkeleton';
import { ShowRoomSkeleton, ShowsSkeleton } from './shows/ShowSkeletons';
import { PlayerSkeleton, TeamsSkeleton } from './teams/TeamSkeletons';
import { ListingsSkeleton } from './tickets/ListingsSkeleton';
import { ActionCardsSkeleton, FormSkeleton, ListSkeleton, Screen } from './ui';
import { WordSkeleton } from './word/WordSkeleton';

const skeletons = {
  ActionCardsSkeleton: () => <ActionCardsSkeleton buttonCount={2} />,
  FormSkeleton: () => <FormSkeleton fields={['chips', 'line', 'paragraph']} />,
  ListSkeleton,
  ArcadeSkeleton,
  ArticleListSkeleton,
  BoardsSkeleton,
  CatalogSkeleton,
  CatchUpSkeleton,
  ContentSkeleton,
  ConversationSkeleton,
  EpisodeListSkeleton,
  FollowedGamesSkeleton,
  GallerySkeleton,
  GameListSkeleton,
  GameSkeleton,
  HistoryNoteSkeleton,
  HomeSkeleton,
  LeaderboardSkeleton,
  ListingsSkeleton,
  NamePlayerSkeleton,
  PastWeekSkeleton,
  PhotoSkeleton,
  PlansSkeleton,
  PlayerSkeleton,
  PostFeedSkeleton,
  PostListSkeleton,
  PredictionsSkeleton,
  ProfileSkeleton,
  QuestionSkeleton,
  ReaderSkeleton,
  RecruitingSkeleton,
  RedemptionSkeleton,
  ScheduleSkeleton,
  ScorekeepingSkeleton,
  SeasonResultsSkeleton,
  ShowRoomSkeleton,
  ShowdownSkeleton,
  ShowsSkeleton,
  SportTilesSkeleton,
  StreakSkeleton,
  TeamsSkeleton,
  ThreadSkeleton,
  VideoListSkeleton,
  WeatherSkeleton,
  WeekSlateSkeleton,
  WordSkeleton,
};

test.each(Object.entries(skeletons))('%s follows the phone rules', async (_name, LoadingView) => {
  await renderScreen(() => (
    <Screen>
      <LoadingView />
    </Screen>
  ));

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(findPhoneRuleViolations()).toEqual([]);
});
