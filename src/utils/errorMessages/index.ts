import type { ErrorCode } from '../../api/ApiError';
import { arcadeMessages } from './arcade';
import { assistantMessages } from './assistant';
import { billingMessages } from './billing';
import { communityMessages } from './community';
import { contentMessages } from './content';
import { gameDayMessages } from './gameDay';
import { moderationMessages } from './moderation';
import { newsMessages } from './news';
import { pickemMessages } from './pickem';
import { pushMessages } from './push';
import { rewardsMessages } from './rewards';
import { showdownMessages } from './showdown';
import { showsMessages } from './shows';
import { wordMessages } from './word';

/** Each error code in a fan's words. */
export const errorMessages: Record<ErrorCode, string> = {
  apple_credential_invalid: "Apple couldn't confirm your sign-in. Try again.",
  blocked_term: "That includes a word we don't allow here.",
  clip_too_large: 'That clip is too large. Pick one under 100 MB.',
  clip_too_long: 'Clips can be up to 60 seconds. Trim it and try again.',
  code_expired: 'That code has expired. Send a new one.',
  code_incorrect: "That code isn't right. Check the latest email and try again.",
  email_invalid: "That doesn't look like an email address.",
  forbidden: "You don't have access to that.",
  handle_taken: 'That handle is taken.',
  internal_error: 'Something went wrong on our end. Try again.',
  invalid_request: "Something in there doesn't look right. Check it and try again.",
  media_unavailable: 'An attachment is no longer available. Remove it and add it again.',
  media_unsupported: "We can't use that file. Pick a photo, or an MP4 or MOV clip.",
  muted: "A moderator has muted you, so you can't post right now.",
  network_error: "We can't reach Redcrest. Check your connection and try again.",
  not_found: "That isn't available anymore.",
  onboarding_required: 'Pick a handle first.',
  payload_too_large: "That's too large to send.",
  photo_too_large: 'That photo is too large. Pick one under 15 MB and 50 megapixels.',
  premium_required: 'That one is for Premium members.',
  rate_limited: "That's a lot of tries. Wait a bit and try again.",
  service_unavailable: "That isn't available right now. Try again soon.",
  unauthenticated: 'Sign in again to continue.',
  ...arcadeMessages,
  ...assistantMessages,
  ...billingMessages,
  ...communityMessages,
  ...contentMessages,
  ...gameDayMessages,
  ...moderationMessages,
  ...newsMessages,
  ...pickemMessages,
  ...pushMessages,
  ...rewardsMessages,
  ...showdownMessages,
  ...showsMessages,
  ...wordMessages,
};
