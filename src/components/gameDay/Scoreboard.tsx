import { StyleSheet } from 'react-native';
import type { Game, Team } from '../../api/schema';
import {
  describeGame,
  formatGameClock,
  formatGameDay,
  formatGameTime,
  formatTeamStanding,
  gameStatusLabels,
  hasScore,
} from '../../utils/gameFormat';
import { Badge, Column, LiveIndicator, Row, Text } from '../ui';
import { Crest } from './Crest';
import { LastUpdated } from './LastUpdated';

const statusColors = { final: 'text', postponed: 'warning', canceled: 'danger' } as const;

export function Scoreboard({ game }: { game: Game }) {
  return (
    <Row align="flex-start">
      <TeamSummary team={game.away} />
      <Column
        align="center"
        justify="center"
        gap="xxs"
        accessible
        aria-label={describeGame(game)}
        style={[styles.center, hasScore(game) && styles.scoreCenter]}
      >
        {hasScore(game) ? (
          <Score game={game} />
        ) : (
          <Text
            variant="displayLarge"
            color={game.status === 'scheduled' ? 'text' : 'muted'}
            numberOfLines={1}
            adjustsFontSizeToFit
            allowFontScaling={false}
          >
            {formatGameDay(game)}
          </Text>
        )}
        <Status game={game} />
      </Column>
      <TeamSummary team={game.home} />
    </Row>
  );
}

function TeamSummary({ team }: { team: Team }) {
  return (
    <Column fill align="center" gap="xxs" accessible>
      <Crest team={team} size={62} />
      <Text
        variant="bodyStrong"
        align="center"
        numberOfLines={team.name.includes(' ') ? 2 : 1}
        adjustsFontSizeToFit
      >
        {team.name}
      </Text>
      <Text variant="caption" align="center">
        {formatTeamStanding(team)}
      </Text>
    </Column>
  );
}

function Score({ game: { awayScore, homeScore } }: { game: Game }) {
  const variant = Math.max(awayScore, homeScore) > 99 ? 'displayLarge' : 'hero';
  const textProps = { variant, tabular: true, allowFontScaling: false } as const;
  return (
    <Row gap="xs" aria-hidden>
      <Text {...textProps} color={awayScore < homeScore ? 'muted' : 'text'}>
        {awayScore}
      </Text>
      <Text {...textProps} color="muted">
        –
      </Text>
      <Text {...textProps} color={homeScore < awayScore ? 'muted' : 'text'}>
        {homeScore}
      </Text>
    </Row>
  );
}

function Status({ game }: { game: Game }) {
  switch (game.status) {
    case 'live':
      return (
        <>
          <LiveIndicator label={formatGameClock(game)} />
          <LastUpdated game={game} />
        </>
      );
    case 'scheduled':
      return <Text variant="bodyStrong">{formatGameTime(game)}</Text>;
    default:
      return <Badge label={gameStatusLabels[game.status]} color={statusColors[game.status]} />;
  }
}

const styles = StyleSheet.create({
  center: { width: '42%', minHeight: 104 },
  scoreCenter: { width: '48%' },
});
