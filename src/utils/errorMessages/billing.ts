export const billingMessages = {
  subscription_in_use:
    'That subscription already unlocks another Redcrest account. Sign in to that account to use it.',
  transaction_invalid: "We couldn't verify that purchase with the App Store.",
};
