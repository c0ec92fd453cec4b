export const showdownMessages = {};
