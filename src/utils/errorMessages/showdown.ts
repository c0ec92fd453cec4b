export const showdownMessages = {
  already_in_showdown: 'You already have a showdown today.',
  challenge_expired: "That challenge isn't open anymore.",
  opponent_unavailable: "That fan isn't available today. Try someone else.",
  question_out_of_order: 'Finish the question you are on first.',
};
