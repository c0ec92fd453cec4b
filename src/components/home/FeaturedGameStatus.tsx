import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { Game, GameForecast } from '../../api/schema';
import { useToday } from '../../hooks/gameDay/useToday';
import { useSportName } from '../../hooks/sports/useSports';
import {
  formatDownAndDistance,
  formatGameClock,
  formatGameDay,
  formatGameTime,
  hasScore,
} from '../../utils/gameFormat';
import { DAYS_PER_WEEK } from '../../utils/time';
import { LastUpdated } from '../gameDay/LastUpdated';
import { weatherConditions } from '../gameDay/weatherConditions';
import { Icon, LiveIndicator, Row, Text } from '../ui';

function formatRelativeDay(game: Game, today: string): string {
  const dayOffset = differenceInCalendarDays(parseISO(formatGameDay(game, 'isoDate')), parseISO(today));
  const isThisWeek = dayOffset > 0 && dayOffset < DAYS_PER_WEEK;
  return ['Today', 'Tomorrow'][dayOffset] ?? formatGameDay(game, isThisWeek ? 'weekdayLong' : 'monthDay');
}

/** The middle of the game card: the score, or else when and where to watch. */
export function FeaturedGameStatus({ game, forecast }: { game: Game; forecast?: GameForecast }) {
  const day = formatRelativeDay(game, useToday());
  const sportName = useSportName(game.sportId);
  return (
    <>
      <Text variant="overline" align="center">
        {hasScore(game) ? (formatDownAndDistance(game) ?? sportName) : day}
      </Text>
      <Text
        variant={hasScore(game) ? 'displayLarge' : 'display'}
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}
        tabular={hasScore(game)}
      >
        {hasScore(game) ? `${game.awayScore}–${game.homeScore}` : formatGameTime(game)}
      </Text>
      {game.status === 'live' && (
        <>
          <LiveIndicator label={formatGameClock(game)} />
          <LastUpdated game={game} />
        </>
      )}
      {game.status === 'final' && <Text variant="caption">Final · {day}</Text>}
      {game.status === 'scheduled' && (
        <>
          <Text variant="captionStrong" align="center">
            {sportName}
          </Text>
          <Row gap="xs" justify="center" wrap>
            {game.broadcast ? (
              <Text variant="caption">{forecast ? `${game.broadcast} ·` : game.broadcast}</Text>
            ) : null}
            {forecast && (
              <>
                <Icon source={weatherConditions[forecast.condition].icon} size={16} weight="fill" />
                <Text variant="caption">{forecast.temperatureF}°</Text>
              </>
            )}
          </Row>
        </>
      )}
    </>
  );
}
