import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { applyOpacity, useTheme, type ColorToken } from '../../styles';
import { Column } from '../ui';

interface ProgressRingProps extends Pick<ViewProps, 'role' | 'aria-label' | 'children'> {
  fraction: number;
  size: number;
  strokeWidth: number;
  color: ColorToken;
}

/** A ring around `children` that fills clockwise from the top. */
export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  color,
  children,
  ...viewProps
}: ProgressRingProps) {
  const { colors, fills } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  return (
    <Column accessible align="center" justify="center" style={{ width: size, height: size }} {...viewProps}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={applyOpacity(colors.text, 0.15)} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={fills[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
