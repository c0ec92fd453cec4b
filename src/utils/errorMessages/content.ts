export const contentMessages = {
  content_duplicate: "That one is already in the bank. If you can't find it, look under Retired.",
  day_already_drawn: 'That day has already been drawn. Pick a later one.',
  day_full: 'That day is full. Pick another one.',
  day_in_past: 'That day has passed. Pick a later one.',
  options_duplicate: 'Two of the options are the same.',
  void_window_closed: 'Only questions from the last seven days can be voided.',
};
