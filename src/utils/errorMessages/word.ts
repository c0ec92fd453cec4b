export const wordMessages = {
  unknown_word: 'Not in our dictionary',
};
