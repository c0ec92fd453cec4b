import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleDashedIcon } from 'phosphor-react-native/src/icons/CircleDashed';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { Redemption } from '../../api/schema';
import { formatDate } from '../../utils/time';
import { Icon, ListRow, RowGroup } from '../ui';

interface TimelineStep {
  title: string;
  timestamp: string | undefined;
  /** Shown until the step has a timestamp. */
  pendingText?: string;
  isRefund?: boolean;
}

function listSteps({ state, createdAt, approvedAt, closedAt }: Redemption): TimelineStep[] {
  const requestStep = { title: 'Requested', timestamp: createdAt };
  const approvalStep = { title: 'Approved', timestamp: approvedAt, pendingText: 'Waiting for a moderator' };
  if (state === 'rejected' || state === 'canceled') {
    const refundStep = {
      title: state === 'rejected' ? 'Rejected' : 'Canceled',
      timestamp: closedAt,
      isRefund: true,
    };
    return approvedAt ? [requestStep, approvalStep, refundStep] : [requestStep, refundStep];
  }
  const pendingText = approvedAt ? 'Waiting for you to pick it up' : 'Pick it up after approval';
  return [requestStep, approvalStep, { title: 'Fulfilled', timestamp: closedAt, pendingText }];
}

function StepIcon({ step }: { step: TimelineStep }) {
  if (!step.timestamp) return <Icon source={CircleDashedIcon} size={26} color="muted" />;
  if (step.isRefund) return <Icon source={XCircleIcon} size={26} color="danger" weight="fill" />;
  return <Icon source={CheckCircleIcon} size={26} color="success" weight="fill" />;
}

export function RedemptionTimeline({ redemption }: { redemption: Redemption }) {
  return (
    <RowGroup>
      {listSteps(redemption).map(step => (
        <ListRow
          key={step.title}
          leading={<StepIcon step={step} />}
          title={step.title}
          subtitle={step.timestamp ? formatDate(step.timestamp, 'monthDayTime') : step.pendingText}
        />
      ))}
    </RowGroup>
  );
}
