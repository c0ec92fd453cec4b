export const assistantMessages = {};
