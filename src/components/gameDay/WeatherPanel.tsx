import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import type { Game, GameForecast } from '../../api/schema';
import { useGamePreview } from '../../hooks/gameDay/useGame';
import { mixColors, useTheme } from '../../styles';
import { formatDate } from '../../utils/time';
import { Card, Column, EmptyState, Gradient, Icon, QueryView, Row, StatGroup, Text } from '../ui';
import { WeatherSkeleton } from './GameSkeletons';
import { weatherConditions } from './weatherConditions';

export function WeatherPanel({ game }: { game: Game }) {
  const emptyMessage =
    game.status === 'scheduled' ? 'Check back closer to game day.' : 'None was posted for this game.';
  return (
    <QueryView query={useGamePreview(game.id)} skeleton={<WeatherSkeleton />}>
      {({ forecast }) =>
        forecast ? (
          <Forecast forecast={forecast} venueName={game.venueName} />
        ) : (
          <EmptyState icon={CloudSunIcon} color="blue" title="No forecast" message={emptyMessage} />
        )
      }
    </QueryView>
  );
}

function Forecast({ forecast, venueName = 'Game time' }: { forecast: GameForecast; venueName?: string }) {
  const { colors, fills } = useTheme();
  const { label, icon, color } = weatherConditions[forecast.condition];
  const stats = [
    { label: 'Precipitation', amount: forecast.precipitationPercent, unit: '%' },
    { label: 'Wind', amount: forecast.windMph, unit: ' mph' },
    { label: 'Humidity', amount: forecast.humidityPercent, unit: '%' },
  ].flatMap(stat => (stat.amount === undefined ? [] : { label: stat.label, value: stat.amount + stat.unit }));
  return (
    <>
      <Card>
        <Gradient
          direction="right"
          colors={[colors.surface, mixColors(colors.surface, fills[color], 0.24)]}
        />
        <Row gap="md" accessible>
          <Column fill>
            <Text variant="overline" color="muted">
              {venueName}
            </Text>
            <Text variant="hero">{forecast.temperatureF}°F</Text>
            <Text variant="headline">{label}</Text>
          </Column>
          <Icon source={icon} size={92} color={color} weight="duotone" />
        </Row>
      </Card>
      {stats.length > 0 && <StatGroup stats={stats} />}
      <Text variant="caption" color="muted" align="center">
        Game-time forecast as of {formatDate(forecast.updatedAt, 'monthDayTime')}
      </Text>
    </>
  );
}
