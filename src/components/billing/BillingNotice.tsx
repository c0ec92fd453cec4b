import type { PurchaseOutcome, RestoreOutcome } from '../../hooks/billing/usePurchases';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ColorToken } from '../../styles';
import { errorMessages } from '../../utils/errorMessages';
import { Notice } from '../ui';

type Outcome = PurchaseOutcome | RestoreOutcome;

const notices: Partial<Record<Outcome, { color: ColorToken; message: string }>> = {
  pending: {
    color: 'warning',
    message: "Your purchase is waiting for approval. Premium unlocks as soon as it's approved.",
  },
  canceled: { color: 'muted', message: "Purchase canceled. You weren't charged." },
  failed: { color: 'danger', message: "The App Store couldn't complete the purchase. Try again." },
  unconfirmed: {
    color: 'warning',
    message:
      "Your purchase went through, but we couldn't confirm it yet. Tap Restore purchases to try again.",
  },
  nothingToRestore: { color: 'muted', message: 'This Apple Account has no active subscription to restore.' },
  otherAccount: { color: 'danger', message: errorMessages.subscription_in_use },
};

/** Explains a purchase or restore that did not unlock premium. */
export function BillingNotice({ outcome }: { outcome: Outcome | undefined }) {
  const notice = outcome && notices[outcome];
  useAnnouncement(notice?.message);
  return notice ? <Notice color={notice.color}>{notice.message}</Notice> : null;
}
