import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { usePlatform } from '../../platform';

const endPoints = { down: { x: 0, y: 1 }, right: { x: 1, y: 0 }, diagonal: { x: 1, y: 1 } };

interface GradientProps {
  colors: string[];
  locations?: number[];
  direction?: keyof typeof endPoints;
}

/** A linear gradient that fills its parent. Place it before the content. */
export function Gradient({ colors, locations, direction = 'down' }: GradientProps) {
  const { LinearGradient } = usePlatform();
  return (
    <View style={styles.backdrop}>
      <LinearGradient
        colors={colors}
        locations={locations}
        start={{ x: 0, y: 0 }}
        end={endPoints[direction]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

/** A radial glow that fills its parent. Place it before the content. */
export function Glow({ color, opacity = 0.45 }: { color: string; opacity?: number }) {
  const id = useId();
  return (
    <View style={styles.backdrop}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={id}>
            <Stop offset="0" stopColor={color} stopOpacity={opacity} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
