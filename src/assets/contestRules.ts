export const contestRules = {
  Sponsor:
    'Redcrest runs the arcade and provides its rewards. Apple is not a sponsor and is not involved in any way.',
  'No purchase necessary':
    "Playing is free. Premium doesn't change what you earn or your chance of a reward.",
  'Who can play':
    'Fans who are 13 or older, with one account each. Redcrest staff may play too, and never review their own rewards. Void where prohibited.',
  'Days, weeks and seasons':
    'A day ends at midnight, campus time. Weeks start on Monday, and seasons on August 1.',
  Leaderboards:
    'They count the coins you earn, so spending never costs you a place. A tie goes to whoever reached the total first.',
  Corrections: 'If a final score or an answer is corrected, we add or take back the difference.',
  Rewards:
    "First come, first served, while stock lasts. A moderator reviews each request, and a declined or canceled one is refunded in full. Rewards can't be exchanged for cash.",
};
