import { FootballHelmetIcon } from 'phosphor-react-native/src/icons/FootballHelmet';
import { ResultActions } from '../../components/arcade/ResultActions';
import { MatchupCard } from '../../components/pickem/MatchupCard';
import { buildPickemShareMessage, formatWeekRange } from '../../components/pickem/pickemFormat';
import { PastWeekSkeleton } from '../../components/pickem/PickemSkeletons';
import { RecordStats } from '../../components/pickem/RecordStats';
import { EmptyState, QueryView, Screen } from '../../components/ui';
import { usePickemWeek } from '../../hooks/pickem/usePickem';
import type { ScreenProps } from '../../navigation/types';

/** The results of a past week. */
export function PickemWeekScreen({ route }: ScreenProps<'PickemWeek'>) {
  const query = usePickemWeek(route.params.weekStart);
  const week = query.data;

  return (
    <Screen
      title={week ? formatWeekRange(week.weekStart) : "Pick'em"}
      tint="blue"
      onRefresh={query.refetch}
      footer={week && <ResultActions kind="pickem" shareMessage={buildPickemShareMessage(week)} />}
    >
      <QueryView query={query} skeleton={<PastWeekSkeleton />}>
        {({ matchups, record }) =>
          matchups.length === 0 ? (
            <EmptyState
              icon={FootballHelmetIcon}
              color="blue"
              title="No games that week"
              message="There was nothing to pick."
            />
          ) : (
            <>
              <RecordStats record={record} />
              {matchups.map(matchup => (
                <MatchupCard key={matchup.id} matchup={matchup} />
              ))}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
