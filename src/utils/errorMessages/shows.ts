export const showsMessages = {};
