import { useRequestPermission, type PushCapability } from '../../hooks/push/useDeviceRegistration';
import { usePlatform } from '../../platform';
import { Notice } from '../ui';

export type LimitedCapability = Exclude<PushCapability, 'liveActivities'>;

export const limitationMessages: Record<LimitedCapability, string> = {
  undetermined: 'Allow notifications to get live scores on this phone.',
  denied: 'Notifications are off. Turn them on for live scores and score alerts.',
  alertsOnly: 'Live Activities are off. Turn them on for scores on your lock screen.',
};

/** Says what keeps games off this phone's lock screen, with the action that changes it. */
export function LockScreenNotice({ capability }: { capability: LimitedCapability }) {
  const { openSettings } = usePlatform();
  const request = useRequestPermission();
  const action =
    capability === 'undetermined'
      ? { label: 'Allow', requiresNetwork: true, busy: request.isPending, onPress: request.mutate }
      : { label: 'Settings', 'aria-label': 'Open Settings', onPress: openSettings };
  return <Notice action={action}>{limitationMessages[capability]}</Notice>;
}
