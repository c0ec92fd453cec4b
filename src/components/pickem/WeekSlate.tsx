import { FootballHelmetIcon } from 'phosphor-react-native/src/icons/FootballHelmet';
import type { PickemMatchup, PickemWeek } from '../../api/schema';
import type { useSavePick } from '../../hooks/pickem/usePickem';
import { Column, EmptyState, ProgressBar, Row, SectionHeader, Text } from '../ui';
import { MatchupCard } from './MatchupCard';
import { formatPickRecord } from './pickemFormat';

interface WeekSlateProps {
  week: PickemWeek;
  pickQueue: ReturnType<typeof useSavePick>;
}

function isFinished({ state }: PickemMatchup): boolean {
  return state === 'decided' || state === 'void';
}

/** The week's progress and its matchups, with the finished ones last. */
export function WeekSlate({ week, pickQueue }: WeekSlateProps) {
  const { matchups, record, seasonRecord } = week;
  if (matchups.length === 0) {
    return (
      <EmptyState
        icon={FootballHelmetIcon}
        color="blue"
        title="No games to pick this week"
        message="Games with the Cardinals or a ranked team show up here."
      />
    );
  }

  const pickCount = matchups.filter(({ pick }) => pick).length;
  const progressLabel = `${pickCount} of ${matchups.length} picked`;
  const finishedMatchups = matchups.filter(isFinished);
  const renderCard = (matchup: PickemMatchup) => (
    <MatchupCard
      key={matchup.id}
      matchup={matchup}
      pendingTeamId={pickQueue.getPendingPick(matchup.id)?.teamId}
      onPick={teamId => pickQueue.enqueuePick(matchup.id, { teamId })}
    />
  );

  return (
    <>
      <Column gap="sm">
        <Row justify="space-between" gap="sm" wrap>
          <Text variant="bodyStrong" tabular>
            {progressLabel}
          </Text>
          <Text variant="caption">Season record {formatPickRecord(seasonRecord)}</Text>
        </Row>
        <ProgressBar fraction={pickCount / matchups.length} label={progressLabel} color="blue" />
      </Column>
      {matchups.filter(matchup => !isFinished(matchup)).map(renderCard)}
      {finishedMatchups.length > 0 && (
        <SectionHeader title="Finished" detail={`${formatPickRecord(record)} this week`} />
      )}
      {finishedMatchups.map(renderCard)}
    </>
  );
}
