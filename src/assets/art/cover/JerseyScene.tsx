import { G, Path, Rect } from 'react-native-svg';
import { COVER_WIDTH, type CoverPalette } from './coverPalette';

const SLEEVED_OUTLINE = 'M-15 0Q0 18 15 0L44 9 62 42 42 53 35 42v76q-35 7-70 0V42l-7 11-20-11L-44 9z';
const SLEEVELESS_OUTLINE = 'M-15 0Q0 26 15 0l13 3q-1 34 11 42v73q-39 7-78 0V45q12-8 11-42z';
const SLEEVED_TRIM = 'M-15 1Q0 19 15 1M-58 37l19 10M58 37 39 47';
const SLEEVELESS_TRIM = 'M-15 1Q0 27 15 1M27 4q-1 33 11 42M-27 4q1 33-11 42';

const JERSEYS = [
  {
    transform: 'translate(56 38) scale(0.78)',
    body: '#E9E4DE',
    trim: '#C8102E',
    numeral: 'M-14 48H13L-3 94',
  },
  {
    transform: 'translate(264 38) scale(0.78)',
    body: '#17171B',
    trim: '#F0313F',
    numeral: 'M-12 44v30H16M8 52V94',
  },
  {
    transform: 'translate(160 40) scale(1.08)',
    body: '#E02434',
    trim: '#FFFFFF',
    numeral: 'M-12 55 1 47V90M-13 90H15',
  },
];

/** Three uniforms hanging in the locker room. */
export function JerseyScene({ palette }: { palette: CoverPalette }) {
  const isSleeveless = palette.discipline === 'basketball' || palette.discipline === 'volleyball';
  return (
    <G>
      <Path d="M4 0V200M108 0V200M212 0V200M316 0V200" stroke={palette.dark} strokeWidth={6} opacity={0.6} />
      <Path d="M136 0h48l72 200H64z" fill="#FFFFFF" opacity={0.09} />
      <Rect y={184} width={COVER_WIDTH} height={16} fill={palette.dark} opacity={0.8} />
      <Path d="M0 24H320" stroke="#B9C0CC" strokeWidth={2.5} opacity={0.6} />
      {JERSEYS.map(({ transform, body, trim, numeral }) => (
        <G key={body} transform={transform} strokeLinejoin="round">
          <Path d="M0-16V-6L-26 4M0-6 26 4" stroke="#B9C0CC" strokeWidth={2.5} />
          <Path d={isSleeveless ? SLEEVELESS_OUTLINE : SLEEVED_OUTLINE} fill={body} stroke={palette.dark} />
          <Path d="M35 44Q16 90 22 120l13-2zM-35 60q10 30 6 59l-6-1z" fill="#000000" opacity={0.14} />
          <Path d={isSleeveless ? SLEEVELESS_TRIM : SLEEVED_TRIM} stroke={trim} strokeWidth={3.5} />
          <Path d={numeral} stroke={trim} strokeWidth={9} />
        </G>
      ))}
    </G>
  );
}
