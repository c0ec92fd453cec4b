import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { RankingIcon } from 'phosphor-react-native/src/icons/Ranking';
import { ScrollView, StyleSheet } from 'react-native';
import type { RankingPoll, TeamRanking } from '../../api/schema';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../styles';
import { formatDate } from '../../utils/time';
import { Badge, EmptyState, Icon, Row, RowGroup, SectionHeader, Text } from '../ui';
import { TeamTableRow } from './TeamTableRow';

interface PollListProps {
  poll: RankingPoll | undefined;
  onRefresh(): Promise<unknown>;
  onShowSchedule(): void;
}

export function PollList({ poll, onRefresh, onShowSchedule }: PollListProps) {
  return (
    <ScrollView
      refreshControl={usePullToRefresh(onRefresh)}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {poll ? (
        <>
          <SectionHeader
            title={poll.week === 0 ? 'Preseason' : `Week ${poll.week}`}
            detail={`As of ${formatDate(poll.updatedAt, 'monthDay')}`}
          />
          <RowGroup>
            {poll.rankings.map(ranking => (
              <RankingRow key={ranking.team.id} ranking={ranking} showsMovement={poll.hasPreviousWeek} />
            ))}
          </RowGroup>
        </>
      ) : (
        <EmptyState
          icon={RankingIcon}
          title="No poll yet"
          message="Check back when this Top 25 is out."
          action={{ label: 'See the schedule', onPress: onShowSchedule }}
        />
      )}
    </ScrollView>
  );
}

function RankingRow({ ranking, showsMovement }: { ranking: TeamRanking; showsMovement: boolean }) {
  const { rank, previousRank, team, record } = ranking;
  const rankGain = previousRank === undefined ? undefined : previousRank - rank;
  const description = showsMovement ? `${record}, ${describeMovement(rankGain)}` : record;
  return (
    <TeamTableRow position={rank} team={team} isHighlighted={team.isUniversity} description={description}>
      <Text color="muted" tabular>
        {record}
      </Text>
      {showsMovement && (
        <Row gap="xxs" justify="flex-end" style={styles.movement}>
          <Movement rankGain={rankGain} />
        </Row>
      )}
    </TeamTableRow>
  );
}

function describeMovement(rankGain: number | undefined): string {
  if (rankGain === undefined) return 'new this week';
  if (rankGain === 0) return 'no change';
  return rankGain > 0 ? `up ${rankGain}` : `down ${-rankGain}`;
}

function Movement({ rankGain }: { rankGain: number | undefined }) {
  if (rankGain === undefined) return <Badge label="New" color="blue" />;
  if (rankGain === 0) return <Text color="muted">–</Text>;
  const color = rankGain > 0 ? 'success' : 'danger';
  return (
    <>
      <Icon source={rankGain > 0 ? CaretUpIcon : CaretDownIcon} size={13} color={color} weight="fill" />
      <Text variant="captionStrong" color={color} tabular>
        {Math.abs(rankGain)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.md },
  movement: { minWidth: 42 },
});
