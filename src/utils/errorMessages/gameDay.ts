export const gameDayMessages = {};
