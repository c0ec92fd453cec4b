import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { radii, sizes, spacing, useTheme, type ColorToken } from '../../styles';
import { Icon, type IconSource } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SMALL_HEIGHT = 36;

const palettes = {
  primary: { fill: 'text', label: 'inverseText' },
  secondary: { fill: 'raised', label: 'text' },
  danger: { fill: 'raised', label: 'danger' },
  plain: { fill: undefined, label: 'muted' },
  disabled: { fill: 'raised', label: 'muted' },
} satisfies Record<string, { fill?: ColorToken; label: ColorToken }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: Exclude<keyof typeof palettes, 'disabled'>;
  size?: 'large' | 'small';
  icon?: IconSource;
  iconWeight?: 'bold' | 'fill';
  /** Shows a spinner in place of the label and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button while offline. */
  requiresNetwork?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  busy = false,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const isDisabled = props.disabled === true || (props.requiresNetwork === true && !isOnline);
  const palette = palettes[isDisabled && variant !== 'plain' ? 'disabled' : variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={props['aria-label'] ?? label}
      aria-busy={busy}
      disabled={isDisabled || busy}
      hitSlop={isSmall ? (sizes.touchTarget - SMALL_HEIGHT) / 2 : undefined}
      onPress={() => onPress()}
      style={[styles.button, styles[size], palette.fill && { backgroundColor: colors[palette.fill] }, style]}
    >
      <Row gap={isSmall ? 'xs' : 'sm'} justify="center" style={busy && styles.hidden}>
        {icon && (
          <Icon
            source={icon}
            size={isSmall ? 16 : 20}
            color={palette.label}
            weight={props.iconWeight ?? 'bold'}
          />
        )}
        <Text
          variant={isSmall ? 'captionStrong' : 'button'}
          color={palette.label}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </Row>
      {busy && <ActivityIndicator color={colors[palette.label]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingVertical: spacing.xs },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.lg, borderRadius: radii.control },
  small: { minHeight: SMALL_HEIGHT, paddingHorizontal: spacing.md, borderRadius: radii.tile },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
