export const pickemMessages = {};
