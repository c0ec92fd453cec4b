import { useClock } from '../../hooks/useClock';
import { formatAge, formatDuration, MINUTE_MS } from '../../utils/time';

/** The time left, such as "14h 19m". Place it inside a `Text`; a tick renders nothing else. */
export function Countdown({ endsAt }: { endsAt: string }) {
  return useClock(nowMs => formatDuration(Date.parse(endsAt) - nowMs));
}

/** The time since, such as "18m". Place it inside a `Text`. */
export function Age({ timestamp }: { timestamp: string }) {
  return useClock(nowMs => formatAge(timestamp, nowMs), MINUTE_MS);
}
