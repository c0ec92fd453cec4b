import { applyOpacity, mixColors, useTheme, type ColorToken } from '../../styles';
import { Icon, type IconSource } from './Icon';
import { Column } from './Layout';

interface IconTileProps {
  icon: IconSource;
  color: ColorToken;
  size?: number;
}

export function IconTile({ icon, color, size = 40 }: IconTileProps) {
  const { colors, fills, isDark } = useTheme();
  // On a light theme, a translucent tile would blend with the screen's tint.
  const backgroundColor = isDark
    ? applyOpacity(fills[color], 0.16)
    : mixColors(colors.surface, fills[color], 0.16);
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      <Icon source={icon} color={color} size={size * 0.55} weight="fill" />
    </Column>
  );
}
