import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { HandshakeIcon } from 'phosphor-react-native/src/icons/Handshake';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { TicketListingState } from '../../api/schema';
import type { ColorToken } from '../../styles';
import type { IconSource } from '../ui';

interface ListingStateAppearance {
  label: string;
  color: ColorToken;
  icon: IconSource;
  explanation: string;
}

export const listingStates: Record<TicketListingState, ListingStateAppearance> = {
  pending: {
    label: 'Pending',
    color: 'warning',
    icon: HourglassIcon,
    explanation: 'Waiting for a moderator. Fans will see this listing once it is approved.',
  },
  approved: {
    label: 'Approved',
    color: 'success',
    icon: CheckCircleIcon,
    explanation:
      "Reply to claim these seats. Redcrest doesn't handle payment, so use an official ticket transfer.",
  },
  rejected: {
    label: 'Rejected',
    color: 'danger',
    icon: XCircleIcon,
    explanation: "A moderator didn't approve this listing:",
  },
  sold: { label: 'Sold', color: 'blue', icon: HandshakeIcon, explanation: 'These seats have been sold.' },
  expired: {
    label: 'Expired',
    color: 'muted',
    icon: ClockIcon,
    explanation: 'Listings come down when their game starts or is called off.',
  },
};
