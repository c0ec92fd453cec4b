export const rewardsMessages = {
  balance_negative: "This fan's balance is below zero, so the request can't be approved yet.",
  insufficient_coins: "You don't have enough coins for that yet.",
  out_of_stock: 'The last one just went. No coins were taken.',
  own_redemption: 'Another moderator has to handle your own request.',
  redemption_limit_reached: "You've reached the limit for this reward.",
  redemption_state_changed: 'That request has already been handled.',
  reward_price_changed: 'The price just changed. No coins were taken.',
  reward_retired: "That reward isn't offered anymore. No coins were taken.",
  reward_stock_changed: 'The stock changed while you were editing. Check it and save again.',
};
