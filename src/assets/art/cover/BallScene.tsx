import { useId, type ReactElement } from 'react';
import { Circle, ClipPath, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';
import type { Discipline } from './coverPalette';

const ROUND_OUTLINE = 'M-60 0a60 60 0 1 0 120 0a60 60 0 1 0-120 0z';
const FOOTBALL_OUTLINE = 'M-84 0C-58-66 58-66 84 0 58 66-58 66-84 0z';
const BASEBALL_SEAMS = 'M-42-46Q-2 0-42 46M42-46Q2 0 42 46';
const RING_RADII = [84, 112, 144, 180];
const SPEED_LINES = 'M-4 168l72-34M10 190l80-38M-10 140l56-26M250 58l76-36M240 34l52-25M268 78l60-28';

/** Each drawing is centered on the origin, and is clipped to the ball's outline. */
const surfaces: Record<Discipline, ReactElement> = {
  football: (
    <G>
      <Circle r={90} fill="#96491F" />
      <Path d="M-52-50q-12 50 0 100M52-50q12 50 0 100" stroke="#F6EBDD" strokeWidth={9} />
      <Path d="M-84 0Q0-26 84 0" stroke="#4C2009" strokeWidth={2} />
      <Path
        d="M-30-11q30-4 60 0M-22-20v16M-11-21v17M0-22v18M11-21v17M22-20v16"
        stroke="#FFFFFF"
        strokeWidth={4}
        strokeLinecap="round"
      />
    </G>
  ),
  basketball: (
    <G>
      <Circle r={60} fill="#F0802B" />
      <Path d="M0-60V60M-60 0H60M-44-44Q-6 0-44 44M44-44Q6 0 44 44" stroke="#2B1004" strokeWidth={3} />
    </G>
  ),
  baseball: (
    <G>
      <Circle r={60} fill="#FAF5EA" />
      <Path d={BASEBALL_SEAMS} stroke="#B9AC98" strokeWidth={1.5} />
      <Path d={BASEBALL_SEAMS} stroke="#D3202F" strokeWidth={9} strokeDasharray="2 5" />
    </G>
  ),
  volleyball: (
    <G>
      <Circle r={60} fill="#FAF7F2" />
      {[0, 120, 240].map(angle => (
        <G key={angle} transform={`rotate(${angle})`} stroke="#3A2A4D" strokeWidth={2}>
          <Path d="M20-7Q10-38 30-62L50-48Q32-30 41-5Q30-8 20-7z" fill="#E32B3B" />
          <Path d="M0 0Q32-16 66 6" />
        </G>
      ))}
    </G>
  ),
  soccer: (
    <G>
      <Circle r={60} fill="#F7F7F5" />
      <Path d="M0-22 21-7 13 18H-13L-21-7z" fill="#17191C" />
      {[0, 72, 144, 216, 288].map(angle => (
        <G key={angle} transform={`rotate(${angle})`}>
          <Path d="M0-22V-41M19-52 44-34" stroke="#17191C" strokeWidth={2} />
          <Path d="M0-40 20-52 12-70H-12L-20-52z" fill="#17191C" />
        </G>
      ))}
    </G>
  ),
};

/** The sport's ball in flight. */
export function BallScene({ discipline }: { discipline: Discipline }) {
  const id = useId();
  const outline = discipline === 'football' ? FOOTBALL_OUTLINE : ROUND_OUTLINE;
  return (
    <G>
      <Defs>
        <ClipPath id={`${id}outline`}>
          <Path d={outline} />
        </ClipPath>
        <RadialGradient id={`${id}shade`} cx="45%" cy="22%" fx="45%" fy="22%" r="80%">
          <Stop offset="0" stopColor="#FFFFFF" stopOpacity={0.3} />
          <Stop offset="0.45" stopColor="#000000" stopOpacity={0} />
          <Stop offset="1" stopColor="#000000" stopOpacity={0.55} />
        </RadialGradient>
      </Defs>
      {RING_RADII.map(radius => (
        <Circle key={radius} cx={160} cy={96} r={radius} fill="#FFFFFF" opacity={0.04} />
      ))}
      <Path d={SPEED_LINES} stroke="#FFFFFF" strokeOpacity={0.25} strokeWidth={3} strokeLinecap="round" />
      <Ellipse cx={160} cy={180} rx={56} ry={6} fill="#000000" opacity={0.3} />
      <G transform="translate(160 96) rotate(-25)">
        <G clipPath={`url(#${id}outline)`}>{surfaces[discipline]}</G>
        <Path d={outline} fill={`url(#${id}shade)`} />
      </G>
    </G>
  );
}
