import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import type { AssistantStatus } from '../../api/schema';
import { useClock } from '../../hooks/useClock';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatDuration } from '../../utils/time';
import { Notice } from '../ui';

export function LimitNotice({ status }: { status: AssistantStatus }) {
  const { dailyLimit, premiumDailyLimit, resetsAt } = status;
  const navigation = useAppNavigation();
  const timeUntilReset = useClock(nowMs => formatDuration(Date.parse(resetsAt) - nowMs));
  const canUpgrade = dailyLimit < premiumDailyLimit;
  const upgradeAction = {
    label: 'Go Premium',
    onPress: () => navigation.navigate('Paywall', { nextPath: '/assistant' }),
  };
  return (
    <Notice color="coin" icon={HourglassIcon} action={canUpgrade ? upgradeAction : undefined}>
      You've used all {dailyLimit} of today's questions. More in {timeUntilReset}
      {canUpgrade ? `, or get ${premiumDailyLimit} a day with Premium.` : '.'}
    </Notice>
  );
}
