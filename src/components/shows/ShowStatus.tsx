import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Show } from '../../api/schema';
import { useClock } from '../../hooks/useClock';
import { formatDate, MINUTE_MS } from '../../utils/time';
import { LiveIndicator, Text } from '../ui';

function formatShowTime({ state, startAt }: Show, nowMs: number): string {
  const dayOffset = differenceInCalendarDays(Date.parse(startAt), nowMs);
  const day = ['Yesterday', 'Today', 'Tomorrow'][dayOffset + 1] ?? formatDate(startAt, 'weekdayMonthDay');
  return state === 'ended' ? `Aired ${day}` : `${day} · ${formatDate(startAt, 'time')}`;
}

/** The live mark, or when the show airs or aired. */
export function ShowStatus({ show }: { show: Show }) {
  const showTime = useClock(nowMs => formatShowTime(show, nowMs), MINUTE_MS);
  return show.state === 'live' ? (
    <LiveIndicator label="LIVE NOW" />
  ) : (
    <Text variant="overline" color={show.state === 'scheduled' ? 'accentText' : 'muted'}>
      {showTime}
    </Text>
  );
}
