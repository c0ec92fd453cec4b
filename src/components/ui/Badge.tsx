import { StyleSheet } from 'react-native';
import { mixColors, radii, spacing, useTheme, type ColorToken } from '../../styles';
import { Icon, type IconSource } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color?: ColorToken;
  icon?: IconSource;
}

export function Badge({ label, color = 'muted', icon }: BadgeProps) {
  const { colors, fills } = useTheme();
  // Moving the label toward the text color keeps every hue readable on its own tint.
  const labelColor = mixColors(colors[color], colors.text, 0.25);
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: mixColors(colors.surface, fills[color], 0.15) }]}>
      {icon && <Icon source={icon} size={12} color={color} weight="fill" />}
      <Text variant="badge" numberOfLines={1} style={{ color: labelColor }}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.badge, paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
});
