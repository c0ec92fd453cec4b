import Svg, { Circle, Path } from 'react-native-svg';

export function Coin({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Circle cx={12} cy={12} r={12} fill="#FFC23C" />
      <Circle cx={12} cy={12} r={8.6} fill="#EE9412" />
      <Path
        fill="#FFF1C2"
        d="m12 6.4 1.65 3.6 3.9.43-2.9 2.65.8 3.85L12 15l-3.45 1.93.8-3.85-2.9-2.65 3.9-.43z"
      />
    </Svg>
  );
}
