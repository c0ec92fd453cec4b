import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { CatchUp, CatchUpBullet } from '../../api/schema';
import { getServerTime } from '../../utils/serverClock';
import { DAYS_PER_WEEK, formatDate } from '../../utils/time';
import { EmptyState, Text } from '../ui';
import { CatchUpBulletRow } from './CatchUpBulletRow';

function formatSince(since: string): string {
  const dayCount = differenceInCalendarDays(getServerTime(), Date.parse(since));
  const day =
    ['today', 'yesterday'][dayCount] ??
    formatDate(since, dayCount < DAYS_PER_WEEK ? 'weekdayLong' : 'monthDay');
  return `Since ${day}, ${formatDate(since, 'time')}`;
}

export function CatchUpRecap({ recap, onOpen }: { recap: CatchUp; onOpen(bullet: CatchUpBullet): void }) {
  return (
    <>
      <Text variant="caption" color="muted">
        {formatSince(recap.since)}
        {recap.isSummarized && ' · Summarized by AI'}
      </Text>
      {recap.bullets.map(bullet => (
        <CatchUpBulletRow key={bullet.path} bullet={bullet} onPress={() => onOpen(bullet)} />
      ))}
      {recap.bullets.length === 0 && (
        <EmptyState
          icon={CheckCircleIcon}
          color="success"
          title="You're all caught up"
          message="Nothing new since your last visit."
        />
      )}
    </>
  );
}
