export const wordMessages = {};
