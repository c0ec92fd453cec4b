import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

const CROWD_COLORS = ['#F0313F', '#E9CFC8', '#A3202C', '#8E6F70'];
const DOTS_PER_COLOR = 170;
const LIGHT_TOWER_XS = [50, 343];
const LAMP_OFFSETS = [-16.5, -5.5, 5.5, 16.5];
const YARD_LINES = [-2, -1, 0, 1, 2].map(lane => `M${196 + lane * 80} 378L${196 + lane * 190} 540`).join('');

/** Returns a repeatable value from 0 to 1. */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 127.1) * 43758.5453) % 1;
}

/** Each color is one path of round-capped dots, which costs far less than a view per spectator. */
const crowdPaths = CROWD_COLORS.map((color, colorIndex) => {
  const dots = Array.from({ length: DOTS_PER_COLOR }, (_, dotIndex) => {
    const seed = colorIndex * DOTS_PER_COLOR + dotIndex;
    return `M${(getNoise(seed) * 393).toFixed(1)} ${(287 + getNoise(seed + 0.37) * 88).toFixed(1)}h.1`;
  });
  return { color, width: 3 - colorIndex * 0.3, path: dots.join('') };
});

/** A floodlit stadium that fills its parent. */
export function Stadium() {
  const id = useId();
  return (
    <Svg
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox="0 0 393 540"
      preserveAspectRatio="xMidYMid slice"
    >
      <Defs>
        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#120205" />
          <Stop offset="1" stopColor="#8A1222" />
        </LinearGradient>
        <RadialGradient id={`${id}light`}>
          <Stop offset="0" stopColor="#FFFFFF" stopOpacity={0.8} />
          <Stop offset="0.18" stopColor="#FFD5D0" stopOpacity={0.34} />
          <Stop offset="1" stopColor="#FF9A9A" stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={393} height={290} fill={`url(#${id}sky)`} />
      {LIGHT_TOWER_XS.map(x => (
        <G key={x}>
          <Circle cx={x} cy={160} r={190} fill={`url(#${id}light)`} />
          <Rect x={x - 2} y={168} width={4} height={116} fill="#22060B" />
          {LAMP_OFFSETS.flatMap(offset =>
            [155, 166].map(y => (
              <Circle key={`${offset},${y}`} cx={x + offset} cy={y} r={4.5} fill="#FFFFFF" />
            )),
          )}
        </G>
      ))}
      <Path d="M0 273q196 20 393 0v106H0z" fill="#25060D" />
      {crowdPaths.map(({ color, width, path }) => (
        <Path key={color} d={path} stroke={color} strokeWidth={width} strokeLinecap="round" opacity={0.8} />
      ))}
      <Rect y={378} width={393} height={162} fill="#0B3020" />
      <Path d={YARD_LINES} stroke="#FFFFFF" strokeOpacity={0.2} strokeWidth={2} />
    </Svg>
  );
}
