export const arcadeMessages = {};
