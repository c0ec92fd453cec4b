import type { Routes } from './RouteDefinition';

export type RewardsParamList = {
  Rewards: undefined;
  Redemption: { redemptionId: string };
  ManageRewards: undefined;
};

export const rewardsRoutes: Routes<RewardsParamList> = {};
