import { StyleSheet } from 'react-native';
import type { GameSide, PickemMatchup } from '../../api/schema';
import { useHasPassed } from '../../hooks/useClock';
import { spacing } from '../../styles';
import { formatGameClock } from '../../utils/gameFormat';
import { LastUpdated } from '../gameDay/LastUpdated';
import { Card, Column, LiveIndicator, Row, Text } from '../ui';
import { PickBadge } from './PickBadge';
import { formatMatchupStatus, formatTeamDetail } from './pickemFormat';
import { PickNote } from './PickNote';
import { SportLabel } from './SportLabel';
import { TeamOption } from './TeamOption';

interface MatchupCardProps {
  matchup: PickemMatchup;
  /** The team of a pick that is being saved. */
  pendingTeamId?: string;
  onPick?(teamId: string): void;
}

export function MatchupCard({ matchup, pendingTeamId, onPick }: MatchupCardProps) {
  const { game, pick, locksAt } = matchup;
  const isOpen = !useHasPassed(locksAt) && matchup.state === 'open';
  const pickedTeamId = pendingTeamId ?? pick?.teamId;
  const outcome = pick && !isOpen ? pick.outcome : 'pending';

  function renderTeam(side: GameSide) {
    const team = game[side];
    const isPicked = team.id === pickedTeamId;
    return (
      <TeamOption
        team={team}
        detail={formatTeamDetail(matchup, side)}
        outcome={isPicked ? outcome : undefined}
        onPress={isOpen && onPick ? () => isPicked || onPick(team.id) : undefined}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Column fill>
          {game.status === 'live' ? (
            <LiveIndicator label={formatGameClock(game)} />
          ) : (
            <Text variant="overline" color={game.status === 'postponed' ? 'warning' : 'muted'}>
              {formatMatchupStatus(matchup)}
            </Text>
          )}
        </Column>
        <PickBadge
          outcome={pick?.outcome}
          coinsAwarded={pick?.coinsAwarded ?? 0}
          isOpen={isOpen}
          isSaving={pendingTeamId !== undefined}
          locksAt={locksAt}
          color="blue"
        />
      </Row>
      <Row gap="sm">
        {renderTeam('away')}
        <Text variant="caption" color="muted">
          at
        </Text>
        {renderTeam('home')}
      </Row>
      <Row gap="sm">
        <SportLabel sportId={game.sportId} />
        {game.status === 'live' && <LastUpdated game={game} />}
        <PickNote
          changeableUntil={isOpen && pickedTeamId ? locksAt : undefined}
          fanCount={matchup.crowd?.pickCount}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm },
});
