import type { ReactNode } from 'react';
import type { Game } from '../../api/schema';
import { useSportName } from '../../hooks/sports/useSports';
import { formatGameClock, formatGameDay, formatGameTime, gameStatusLabels } from '../../utils/gameFormat';
import { Crest } from '../gameDay/Crest';
import { Column, LiveIndicator, Row, Text } from '../ui';

function formatGameStatus(game: Game): string {
  const score = `${game.awayScore}–${game.homeScore}`;
  return {
    ...gameStatusLabels,
    scheduled: `${formatGameDay(game, 'weekdayMonthDay')} · ${formatGameTime(game)}`,
    live: `${score} · ${formatGameClock(game)}`,
    final: `${formatGameDay(game)} · Final ${score}`,
  }[game.status];
}

interface GameSummaryProps {
  game: Game;
  /** Ends the sport's line, so that the matchup keeps the full width. */
  badge?: ReactNode;
}

/** Both crests, the matchup, the sport and the time or score. It fills a `Row`. */
export function GameSummary({ game, badge }: GameSummaryProps) {
  const sportName = useSportName(game.sportId);
  return (
    <Row fill gap="md">
      <Row>
        <Crest team={game.away} size={30} />
        <Crest team={game.home} size={30} />
      </Row>
      <Column fill>
        <Row gap="sm">
          <Column fill>
            <Text variant="overline" color="muted">
              {sportName}
            </Text>
          </Column>
          {badge}
        </Row>
        <Text variant="bodyStrong">
          {game.awayTeam} at {game.homeTeam}
        </Text>
        {game.status === 'live' ? (
          <LiveIndicator label={formatGameStatus(game)} />
        ) : (
          <Text variant="caption" color={game.status === 'postponed' ? 'warning' : 'muted'}>
            {formatGameStatus(game)}
          </Text>
        )}
      </Column>
    </Row>
  );
}
