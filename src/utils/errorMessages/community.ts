export const communityMessages = {
  already_posted: 'An earlier version of this already went through. Send again to post this one too.',
  listing_changed: 'That listing has changed. Take another look.',
  listing_game_unavailable: "Tickets can't be listed for that game anymore. Pick another one.",
  listing_sold: "That listing is sold, so it can't be edited.",
};
