export const pushMessages = {};
