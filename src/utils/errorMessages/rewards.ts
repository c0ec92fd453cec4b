export const rewardsMessages = {};
