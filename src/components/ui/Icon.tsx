import type { Icon as PhosphorIcon, IconWeight } from 'phosphor-react-native';
import { View } from 'react-native';
import { useTheme, type ColorToken } from '../../styles';

export type IconSource = PhosphorIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorToken;
  weight?: IconWeight;
  /** Gives the icon the contrast of text, for when no visible text says the same. */
  highContrast?: boolean;
}

/** A decorative icon. The control or text beside it carries the meaning for VoiceOver. */
export function Icon({
  source: Source,
  size = 22,
  color = 'text',
  weight = 'regular',
  highContrast,
}: IconProps) {
  const { colors, fills } = useTheme();
  return (
    <View aria-hidden>
      <Source size={size} color={(highContrast ? colors : fills)[color]} weight={weight} />
    </View>
  );
}
