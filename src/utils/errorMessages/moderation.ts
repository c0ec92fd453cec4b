export const moderationMessages = {
  already_reported: 'You reported this before, and a moderator has reviewed it.',
  not_reportable: "You can't report your own post or a game thread.",
  reports_closed: 'Another moderator has already reviewed that.',
};
