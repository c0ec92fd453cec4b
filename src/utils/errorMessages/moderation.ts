export const moderationMessages = {};
