import type { Redemption } from '../../api/schema';
import type { ReviewDecision } from '../../hooks/rewards/useRedemptionQueue';
import { EditRewardScreen } from '../../screens/rewards/EditRewardScreen';
import { ManageRewardsScreen } from '../../screens/rewards/ManageRewardsScreen';
import { RedemptionScreen } from '../../screens/rewards/RedemptionScreen';
import { ReviewRedemptionScreen } from '../../screens/rewards/ReviewRedemptionScreen';
import { RewardsScreen } from '../../screens/rewards/RewardsScreen';
import type { Routes } from './RouteDefinition';

export type RewardsParamList = {
  Rewards: undefined;
  Redemption: { redemptionId: string };
  ManageRewards: undefined;
  EditReward: { rewardId?: string } | undefined;
  ReviewRedemption: { redemption: Redemption; handle: string; decision: ReviewDecision };
};

export const rewardsRoutes: Routes<RewardsParamList> = {
  Rewards: { component: RewardsScreen, path: 'rewards' },
  Redemption: { component: RedemptionScreen, path: 'redemptions/:redemptionId' },
  ManageRewards: { component: ManageRewardsScreen, path: 'moderation/rewards' },
  EditReward: { component: EditRewardScreen, path: 'moderation/rewards/edit/:rewardId?' },
  ReviewRedemption: { component: ReviewRedemptionScreen, presentation: 'sheet' },
};
