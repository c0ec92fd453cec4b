import { View } from 'react-native';
import type { LinearGradientProps } from '../../src/platform';

export function FakeLinearGradient({
  colors,
  locations,
  start = { x: 0, y: 0 },
  end = { x: 0, y: 1 },
  style,
  children,
}: LinearGradientProps) {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const stops = colors.map(
    (color, index) => `${color} ${(locations?.[index] ?? index / (colors.length - 1)) * 100}%`,
  );
  return (
    <View style={style}>
      <div
        style={{
          position: 'absolute',
          inset: 0,
          background: `linear-gradient(${angle}rad, ${stops.join()})`,
        }}
      />
      {children}
    </View>
  );
}
