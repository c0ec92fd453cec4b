import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;

const patterns = {
  time: 'h:mm a',
  weekday: 'EEE',
  weekdayLong: 'EEEE',
  monthDay: 'MMM d',
  monthDayTime: 'MMM d, h:mm a',
  weekdayMonthDay: 'EEE, MMM d',
  monthYear: 'MMMM yyyy',
  fullDate: 'MMM d, yyyy',
  isoDate: 'yyyy-MM-dd',
};

/** Formats an instant in the phone's time zone. A date without a time is the same day in every time zone. */
export function formatDate(value: string | Date, style: keyof typeof patterns): string {
  return format(typeof value === 'string' ? parseISO(value) : value, patterns[style]);
}

/** Formats a duration in its two largest units: "2d 14h", "14h 19m", "19m", "45s". */
export function formatDuration(durationMs: number): string {
  const dayCount = Math.floor(durationMs / DAY_MS);
  const hourCount = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  const minuteCount = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (dayCount > 0) return `${dayCount}d ${hourCount}h`;
  if (hourCount > 0) return `${hourCount}h ${minuteCount}m`;
  if (minuteCount > 0) return `${minuteCount}m`;
  return `${Math.max(0, Math.floor(durationMs / SECOND_MS))}s`;
}

/** Formats the age of a timestamp: "now", "18m", "3h", "2d", and the date after a week. */
export function formatAge(timestamp: string, nowMs: number): string {
  const ageMs = nowMs - Date.parse(timestamp);
  if (ageMs < MINUTE_MS) return 'now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)}m`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)}h`;
  if (ageMs < 7 * DAY_MS) return `${Math.floor(ageMs / DAY_MS)}d`;
  return formatDate(timestamp, 'monthDay');
}
