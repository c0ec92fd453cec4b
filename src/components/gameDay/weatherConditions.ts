import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { CloudFogIcon } from 'phosphor-react-native/src/icons/CloudFog';
import { CloudLightningIcon } from 'phosphor-react-native/src/icons/CloudLightning';
import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { CloudSnowIcon } from 'phosphor-react-native/src/icons/CloudSnow';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import type { WeatherCondition } from '../../api/schema';
import type { ColorToken } from '../../styles';
import type { IconSource } from '../ui';

export const weatherConditions: Record<
  WeatherCondition,
  { label: string; icon: IconSource; color: ColorToken }
> = {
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
