import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Game, GameSide } from '../../api/schema';
import { useToday } from '../../hooks/gameDay/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { fonts, spacing } from '../../styles';
import {
  describeGame,
  formatGameClock,
  formatGameDay,
  formatGameTime,
  gameStatusLabels,
  getUniversityResult,
  hasScore,
} from '../../utils/gameFormat';
import { Column, LiveIndicator, Row, Text, Touchable } from '../ui';
import { Crest } from './Crest';
import { LastUpdated } from './LastUpdated';

const resultColors = { W: 'success', L: 'danger', T: 'muted' } as const;

/** A row that opens the game's page. It renders again only when `game` changes. */
export const GameRow = memo(function GameRow({ game }: { game: Game }) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={describeGame(game)}
      onPress={() => navigation.navigate('Game', { gameId: game.id })}
      style={styles.row}
    >
      <TeamLabel game={game} side="away" />
      <Column align="center" style={styles.center}>
        {hasScore(game) ? <Score game={game} /> : <Start game={game} />}
      </Column>
      <TeamLabel game={game} side="home" />
    </Touchable>
  );
});

function TeamLabel({ game, side }: { game: Game; side: GameSide }) {
  const team = game[side];
  const align = side === 'away' ? 'right' : 'left';
  return (
    <Row fill gap="sm" style={side === 'away' && styles.reversed}>
      <Crest team={team} size={26} />
      <Column fill>
        <Text
          variant="segment"
          align={align}
          numberOfLines={team.name.includes(' ') ? 2 : 1}
          adjustsFontSizeToFit
          style={styles.name}
        >
          {team.name}
        </Text>
        {team.rank && !game.involvesUniversity ? (
          <Text variant="badge" color="muted" align={align}>
            #{team.rank}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

function Score({ game }: { game: Game }) {
  const result = getUniversityResult(game);
  return (
    <>
      <Text variant="scoreSmall" tabular>
        {game.awayScore} – {game.homeScore}
      </Text>
      {game.status === 'live' ? (
        <>
          <LiveIndicator label={formatGameClock(game, ' ')} />
          <LastUpdated game={game} />
        </>
      ) : (
        <Text variant="caption" color="muted">
          Final{result && ' · '}
          {result && (
            <Text variant="captionStrong" color={resultColors[result]}>
              {result}
            </Text>
          )}
        </Text>
      )}
    </>
  );
}

function Start({ game }: { game: Game }) {
  const isToday = useToday() === formatGameDay(game, 'isoDate');
  const [headline, detail] = getStartLines(game, isToday);
  return (
    <>
      <Text variant="scoreSmall">{headline}</Text>
      <Text variant="caption" color={game.status === 'postponed' ? 'warning' : 'muted'} numberOfLines={1}>
        {detail}
      </Text>
    </>
  );
}

function getStartLines(game: Game, isToday: boolean): [string, string] {
  if (game.status !== 'scheduled') return [formatGameDay(game), gameStatusLabels[game.status]];
  return isToday
    ? [formatGameTime(game), game.broadcast ?? 'Today']
    : [formatGameDay(game), formatGameTime(game)];
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 62,
    paddingVertical: spacing.sm,
    marginHorizontal: -spacing.sm,
  },
  center: { minWidth: 96, maxWidth: '36%', paddingHorizontal: spacing.xs },
  reversed: { flexDirection: 'row-reverse' },
  name: { fontFamily: fonts.regular },
});
