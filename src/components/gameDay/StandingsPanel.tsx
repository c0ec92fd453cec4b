import { ListNumbersIcon } from 'phosphor-react-native/src/icons/ListNumbers';
import { StyleSheet } from 'react-native';
import type { Game, TeamStanding } from '../../api/schema';
import { useGamePreview } from '../../hooks/gameDay/useGame';
import { spacing } from '../../styles';
import { formatRecord } from '../../utils/gameFormat';
import { formatDate } from '../../utils/time';
import { EmptyState, ListSkeleton, QueryView, Row, RowGroup, Text } from '../ui';
import { TeamTableRow } from './TeamTableRow';

// The cap keeps the widest label inside the fixed width of the last column.
const cellProps = { align: 'right', maxFontSizeMultiplier: 1.3 } as const;

export function StandingsPanel({ game }: { game: Game }) {
  return (
    <QueryView query={useGamePreview(game.id)} skeleton={<ListSkeleton count={6} trailing="badge" />}>
      {({ standings }) => <Conferences game={game} standings={standings} />}
    </QueryView>
  );
}

interface StandingsProps {
  game: Game;
  standings: TeamStanding[];
}

function Conferences({ game, standings }: StandingsProps) {
  const [leader] = standings;
  if (!leader) {
    return (
      <EmptyState
        icon={ListNumbersIcon}
        title="No standings yet"
        message="Check back once the season is under way."
      />
    );
  }
  return (
    <>
      {Array.from(new Set(standings.map(row => row.conference)), conference => (
        <ConferenceTable
          key={conference}
          game={game}
          standings={standings.filter(row => row.conference === conference)}
        />
      ))}
      <Text variant="caption" color="muted" align="center">
        Standings as of {formatDate(leader.updatedAt, 'monthDay')}
      </Text>
    </>
  );
}

function ConferenceTable({ game, standings }: StandingsProps) {
  return (
    <RowGroup>
      <Row gap="md" style={styles.header}>
        <Text variant="overline" color="muted" role="heading" style={styles.title}>
          {standings[0]?.conference || 'Team'}
        </Text>
        <Row>
          <Text variant="overline" color="muted" {...cellProps}>
            Conf
          </Text>
          <Text variant="overline" color="muted" {...cellProps} style={styles.overall}>
            Overall
          </Text>
        </Row>
      </Row>
      {standings.map(({ team, ...row }, index) => {
        const conferenceRecord = formatRecord(row.confWins, row.confLosses, row.confTies);
        const overallRecord = formatRecord(row.wins, row.losses, row.ties);
        return (
          <TeamTableRow
            key={team.id}
            position={index + 1}
            team={team}
            isHighlighted={team.id === game.home.id || team.id === game.away.id}
            description={`${conferenceRecord} in the conference, ${overallRecord} overall`}
          >
            <Row>
              <Text variant="bodyStrong" tabular {...cellProps}>
                {conferenceRecord}
              </Text>
              <Text color="muted" tabular {...cellProps} style={styles.overall}>
                {overallRecord}
              </Text>
            </Row>
          </TeamTableRow>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md },
  title: { flex: 1 },
  overall: { width: 80 },
});
