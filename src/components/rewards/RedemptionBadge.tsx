import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ComponentProps } from 'react';
import type { RedemptionState } from '../../api/schema';
import { Badge } from '../ui';

const badges: Record<RedemptionState, ComponentProps<typeof Badge>> = {
  requested: { label: 'Requested', color: 'warning', icon: ClockIcon },
  approved: { label: 'Approved', color: 'success', icon: TicketIcon },
  fulfilled: { label: 'Fulfilled', color: 'blue', icon: CheckCircleIcon },
  rejected: { label: 'Rejected', color: 'danger', icon: XCircleIcon },
  canceled: { label: 'Canceled', color: 'muted', icon: ArrowUUpLeftIcon },
};

export function RedemptionBadge({ state }: { state: RedemptionState }) {
  return <Badge {...badges[state]} />;
}
