/** Handles of users in the sample season. */
export const sampleHandles = {
  fan: 'cardinal_casey',
  premium: 'redzone_rae',
  insider: 'dana_reports',
  moderator: 'mod_marcus',
};
