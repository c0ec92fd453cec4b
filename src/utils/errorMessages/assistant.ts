export const assistantMessages = {
  assistant_unavailable: 'The assistant is unavailable, try again',
  question_limit_reached: "You've used all of today's questions.",
  question_pending: 'The assistant is still working on that one. Try again in a moment.',
};
