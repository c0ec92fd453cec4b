export const arcadeMessages = {
  already_answered: 'You already answered that one.',
  game_locked: 'That game has closed.',
  game_unavailable: "There's no game to play right now.",
};
