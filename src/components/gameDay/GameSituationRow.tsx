import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { FootballIcon } from 'phosphor-react-native/src/icons/Football';
import { StyleSheet } from 'react-native';
import type { Game } from '../../api/schema';
import { useClock } from '../../hooks/useClock';
import { spacing } from '../../styles';
import { formatDownAndDistance, formatGameDay } from '../../utils/gameFormat';
import { formatDuration } from '../../utils/time';
import { Badge, Icon, ListRow, Row, Text } from '../ui';

/** The down and possession of a live football game, or else when and where the game is played. */
export function GameSituationRow({ game }: { game: Game }) {
  const timing = useClock(nowMs => describeTiming(game, nowMs));
  const downAndDistance = formatDownAndDistance(game);
  const broadcast =
    game.broadcast && game.status !== 'canceled' ? (
      <Row style={styles.broadcast}>
        <Badge label={game.broadcast} />
      </Row>
    ) : undefined;

  if (!downAndDistance && !game.possession) {
    return (
      <ListRow
        leading={<Icon source={CalendarBlankIcon} color="muted" weight="fill" />}
        title={timing}
        subtitle={game.venueName}
        trailing={broadcast}
      />
    );
  }
  return (
    <Row gap="md" accessible style={styles.row}>
      <Icon source={FootballIcon} color="orange" weight="fill" />
      <Row fill wrap gap="sm">
        {downAndDistance ? <Text variant="bodyStrong">{downAndDistance}</Text> : null}
        {game.possession && (
          <Text variant="caption" color="muted">
            {game[game.possession].name} ball
          </Text>
        )}
      </Row>
      {broadcast}
    </Row>
  );
}

function describeTiming(game: Game, nowMs: number): string {
  if (game.status === 'postponed') return 'New date to be announced';
  if (game.status === 'canceled') return "This game won't be played";
  const timeToStartMs = Date.parse(game.startAt) - nowMs;
  const weekday = formatGameDay(game, 'weekdayLong');
  const hasCountdown = game.status === 'scheduled' && !game.isTimeTba && timeToStartMs > 0;
  return hasCountdown
    ? `${weekday} · in ${formatDuration(timeToStartMs)}`
    : `${weekday}, ${formatGameDay(game)}`;
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: spacing.sm },
  broadcast: { maxWidth: '35%', overflow: 'hidden' },
});
