import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { CloudFogIcon } from 'phosphor-react-native/src/icons/CloudFog';
import { CloudLightningIcon } from 'phosphor-react-native/src/icons/CloudLightning';
import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { CloudSnowIcon } from 'phosphor-react-native/src/icons/CloudSnow';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import type { Game, GameForecast, WeatherCondition } from '../../api/schema';
import { useGamePreview } from '../../hooks/gameDay/useGame';
import { mixColors, useTheme, type ColorToken } from '../../styles';
import { formatDate } from '../../utils/time';
import {
  Card,
  Column,
  EmptyState,
  Gradient,
  Icon,
  QueryView,
  Row,
  SkeletonBlocks,
  StatGroup,
  Text,
  type IconSource,
} from '../ui';

const conditions: Record<WeatherCondition, { label: string; icon: IconSource; color: ColorToken }> = {
  sunny: { label: 'Sunny', icon: SunIcon, color: 'coin' },
  clear: { label: 'Clear', icon: MoonStarsIcon, color: 'violet' },
  partlyCloudy: { label: 'Partly cloudy', icon: CloudSunIcon, color: 'blue' },
  cloudy: { label: 'Cloudy', icon: CloudIcon, color: 'muted' },
  fog: { label: 'Fog', icon: CloudFogIcon, color: 'muted' },
  windy: { label: 'Windy', icon: WindIcon, color: 'cyan' },
  rain: { label: 'Rain', icon: CloudRainIcon, color: 'blue' },
  storms: { label: 'Storms', icon: CloudLightningIcon, color: 'violet' },
  snow: { label: 'Snow', icon: CloudSnowIcon, color: 'cyan' },
};

export function WeatherPanel({ game }: { game: Game }) {
  const emptyMessage =
    game.status === 'scheduled' ? 'Check back closer to game day.' : 'None was posted for this game.';
  return (
    <QueryView query={useGamePreview(game.id)} skeleton={<SkeletonBlocks heights={[140, 74]} />}>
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
  const { colors } = useTheme();
  const { label, icon, color } = conditions[forecast.condition];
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
          colors={[colors.surface, mixColors(colors.surface, colors[color], 0.24)]}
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
