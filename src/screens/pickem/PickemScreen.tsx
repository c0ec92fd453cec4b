import { useState } from 'react';
import { ArcadeGameLayout } from '../../components/arcade/ArcadeGameLayout';
import { ResultActions } from '../../components/arcade/ResultActions';
import { buildPickemShareMessage } from '../../components/pickem/pickemFormat';
import { WeekSlateSkeleton } from '../../components/pickem/PickemSkeletons';
import { SeasonResults } from '../../components/pickem/SeasonResults';
import { WeekSlate } from '../../components/pickem/WeekSlate';
import { QueryView, SegmentedControl } from '../../components/ui';
import { useInvalidateQueries } from '../../hooks/api';
import { useCurrentPickemWeek, useSavePick } from '../../hooks/pickem/usePickem';

const segments = [
  { value: 'week', label: 'This week' },
  { value: 'results', label: 'Results' },
] as const;

export function PickemScreen() {
  const [segment, setSegment] = useState<'week' | 'results'>('week');
  const query = useCurrentPickemWeek();
  const pickQueue = useSavePick();
  const invalidateQueries = useInvalidateQueries();
  const hasPicksToMake = query.data?.matchups.some(({ state, pick }) => state === 'open' && !pick);

  return (
    <ArcadeGameLayout
      kind="pickem"
      session={pickQueue.session}
      onRefresh={() => invalidateQueries('/arcade/pickem', '/arcade/pickem/weeks')}
      footer={
        query.data &&
        segment === 'week' &&
        !hasPicksToMake && <ResultActions kind="pickem" shareMessage={buildPickemShareMessage(query.data)} />
      }
    >
      <SegmentedControl options={segments} value={segment} onChange={setSegment} />
      <QueryView query={query} skeleton={<WeekSlateSkeleton />}>
        {week =>
          segment === 'week' ? (
            <WeekSlate week={week} pickQueue={pickQueue} />
          ) : (
            <SeasonResults currentWeekStart={week.weekStart} onOpenCurrentWeek={() => setSegment('week')} />
          )
        }
      </QueryView>
    </ArcadeGameLayout>
  );
}
