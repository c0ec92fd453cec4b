export const pushMessages = {
  follow_limit_reached: 'You can follow up to 5 games at a time. Unfollow one first.',
  game_not_followable: 'Only upcoming and live games can be followed.',
};
