export const showsMessages = {
  show_ended: 'This show has ended.',
  show_not_ended: 'End the show before you attach its replay.',
  show_not_started: "This show hasn't started yet.",
  show_started: "This show has already gone live, so it can't be canceled.",
  show_time_invalid: 'Pick a start time between now and a year from now.',
};
