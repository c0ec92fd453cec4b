import { BaseballIcon } from 'phosphor-react-native/src/icons/Baseball';
import { BasketballIcon } from 'phosphor-react-native/src/icons/Basketball';
import { FootballIcon } from 'phosphor-react-native/src/icons/Football';
import { MedalIcon } from 'phosphor-react-native/src/icons/Medal';
import { SoccerBallIcon } from 'phosphor-react-native/src/icons/SoccerBall';
import { VolleyballIcon } from 'phosphor-react-native/src/icons/Volleyball';
import type { ColorToken } from '../../styles';
import type { IconSource } from '../ui';

interface SportAppearance {
  icon: IconSource;
  color: ColorToken;
}

const appearanceBySportId: Record<string, SportAppearance> = {
  football: { icon: FootballIcon, color: 'red' },
  'mens-basketball': { icon: BasketballIcon, color: 'orange' },
  'womens-basketball': { icon: BasketballIcon, color: 'pink' },
  baseball: { icon: BaseballIcon, color: 'cyan' },
  volleyball: { icon: VolleyballIcon, color: 'violet' },
  soccer: { icon: SoccerBallIcon, color: 'green' },
};

export function getSportAppearance(sportId: string): SportAppearance {
  return appearanceBySportId[sportId] ?? { icon: MedalIcon, color: 'blue' };
}
