import { useEffect } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useClock } from '../../hooks/useClock';
import { usePlatform } from '../../platform';
import { formatCount } from '../../utils/text';
import { SECOND_MS } from '../../utils/time';
import { ProgressRing } from '../arcade/ProgressRing';
import { Text } from '../ui';

export const TIMER_SIZE = 60;
const TIMER_TICK_MS = 100;
const WARNING_SECONDS = 5;

/** `deadlineMs` is on the phone's clock. */
export function QuestionTimer({ deadlineMs, timeLimitMs }: { deadlineMs: number; timeLimitMs: number }) {
  const { triggerHaptic } = usePlatform();
  const tickCount = useClock(
    () => Math.max(0, Math.ceil((deadlineMs - Date.now()) / TIMER_TICK_MS)),
    TIMER_TICK_MS,
  );
  const remainingMs = tickCount * TIMER_TICK_MS;
  const remainingSeconds = Math.ceil(remainingMs / SECOND_MS);
  const label = `${formatCount(remainingSeconds, 'second')} left`;
  const color = remainingSeconds > WARNING_SECONDS ? 'text' : 'danger';

  useAnnouncement(remainingSeconds === WARNING_SECONDS ? label : undefined);
  useEffect(() => {
    if (remainingSeconds > 0 && remainingSeconds <= WARNING_SECONDS) triggerHaptic('selection');
  }, [remainingSeconds, triggerHaptic]);

  return (
    <ProgressRing
      role="timer"
      aria-label={label}
      fraction={remainingMs / timeLimitMs}
      size={TIMER_SIZE}
      strokeWidth={5}
      color={color}
    >
      <Text variant="score" color={color} tabular allowFontScaling={false}>
        {remainingSeconds}
      </Text>
    </ProgressRing>
  );
}
