import { formatDate, MINUTE_MS } from '../../utils/time';
import { useClock } from '../useClock';

/** Returns the date in the phone's time zone, in which start times are shown. */
export function useToday(): string {
  return useClock(nowMs => formatDate(new Date(nowMs), 'isoDate'), MINUTE_MS);
}
