import { useId, type ReactElement } from 'react';
import { Circle, Defs, Ellipse, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { COVER_WIDTH, type CoverPalette, type Discipline } from './coverPalette';

const LIGHT_TOWER_XS = [58, 262];
const SEAT_ROWS = [88, 94, 100, 106, 112, 118, 124]
  .map(y => `M${-(y * y) % 47} ${y}Q160 ${y + 8} 330 ${y}`)
  .join('');

/** Each layer is a dotted stroke along the seat rows. Uneven gaps scatter the spectators. */
const CROWD_LAYERS = [
  { color: '#F0313F', gaps: '0.1 7 0.1 13 0.1 5 0.1 18' },
  { color: '#EBD9D4', gaps: '0.1 17 0.1 9 0.1 27' },
  { color: '#8E6F70', gaps: '0.1 11 0.1 20' },
];

function buildMesh(
  left: number,
  top: number,
  columnCount: number,
  rowCount: number,
  cellSize: number,
): string {
  const columns = Array.from(
    { length: columnCount },
    (_, index) => `M${left + index * cellSize} ${top}v${rowCount * cellSize}`,
  );
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `M${left} ${top + index * cellSize}h${columnCount * cellSize}`,
  );
  return [...columns, ...rows].join('');
}

const foregrounds: Record<Discipline, ReactElement> = {
  football: (
    <G>
      <Rect y={132} width={COVER_WIDTH} height={13} fill="#8F1420" />
      <Path d="M0 145H320M0 155H320M0 169H320M0 189H320" stroke="#FFFFFF" strokeOpacity={0.45} />
      <Path
        d="M138 147 112 200M182 147l26 53"
        stroke="#FFFFFF"
        strokeWidth={6}
        strokeDasharray="0.8 4"
        opacity={0.5}
      />
      <Path d="M160 136V104M132 44v60h56V44" stroke="#FFC23C" strokeWidth={3.5} strokeLinejoin="round" />
    </G>
  ),
  basketball: (
    <G>
      <Path d="M134 138h52l18 34h-88z" fill="#A31826" stroke="#FFFFFF" strokeWidth={1.5} />
      <Path
        d="M0 138H320M52 138C-30 214 350 214 268 138M128 172q32 18 64 0"
        stroke="#FFFFFF"
        strokeWidth={1.5}
      />
      <Path d="M160 137V84" stroke="#1B1B22" strokeWidth={7} />
      <Path
        d="M126 44h68v44h-68zM149 64h22v17h-22z"
        fill="#FFFFFF"
        fillOpacity={0.2}
        stroke="#FFFFFF"
        strokeWidth={2}
      />
      <Path d="m149 83 6 20 5-20 5 20 6-20M154 83l6 20 6-20" stroke="#FFFFFF" />
      <Ellipse cx={160} cy={82} rx={12} ry={2.5} stroke="#FF8A3D" strokeWidth={2.5} />
    </G>
  ),
  baseball: (
    <G>
      <Path d="M160 198 30 156Q160 122 290 156z" fill="#B3713F" />
      <Path d="M160 184 86 159l74-13 74 13z" fill="#1E7546" />
      <Path d="M0 143 160 191 320 143" stroke="#FFFFFF" strokeWidth={1.5} />
      <Ellipse cx={160} cy={162} rx={14} ry={4} fill="#B3713F" />
      <Path
        d="m64 159 7-3 7 3-7 3zm178 0 7-3 7 3-7 3zm-87-17 5-2 5 2-5 2zm-2 45h14v3l-7 3-7-3z"
        fill="#FFFFFF"
      />
      <Rect x={124} y={46} width={72} height={36} rx={3} fill="#050B0E" />
      <Path d="M132 56h58M132 64h58M132 72h34" stroke="#FFC23C" strokeWidth={4} strokeDasharray="4 2.5" />
    </G>
  ),
  volleyball: (
    <G>
      <Path d="M96 138H224L310 196H10z" fill="#D9A05F" stroke="#FFFFFF" strokeWidth={1.5} />
      <Path d="M66 158H254M84 146H236M42 175H278" stroke="#FFFFFF" strokeOpacity={0.7} />
      <Path d={buildMesh(58, 88, 34, 5, 6)} stroke="#FFFFFF" strokeOpacity={0.55} strokeWidth={0.7} />
      <Path d="M58 88H262M58 118H262M58 82v77M262 82v77" stroke="#FFFFFF" strokeWidth={3} />
      <Circle cx={178} cy={54} r={10} fill="#FAF7F2" />
      <Path d="M169 51q9-3 17 8M175 44q-3 11 5 20" stroke="#E32B3B" strokeWidth={2} />
    </G>
  ),
  soccer: (
    <G>
      <Path
        d="M0 144H320M84 144 72 157H248l-12-13M40 144-4 182H324l-44-38"
        stroke="#FFFFFF"
        strokeOpacity={0.6}
      />
      <Path d={buildMesh(106, 96, 18, 8, 6)} stroke="#FFFFFF" strokeOpacity={0.5} strokeWidth={0.7} />
      <Path d="M106 145V96H214v49" stroke="#FFFFFF" strokeWidth={3.5} />
      <Circle cx={160} cy={168} r={8} fill="#F7F7F5" />
      <Path d="m160 164 4 3-1.5 4.5h-5L156 167z" fill="#17191C" />
    </G>
  ),
};

/** A full house under the lights. */
export function VenueScene({ palette }: { palette: CoverPalette }) {
  const id = useId();
  return (
    <G>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset="0" stopColor="#FFFFFF" stopOpacity={0.8} />
          <Stop offset="0.2" stopColor="#FFFFFF" stopOpacity={0.26} />
          <Stop offset="1" stopColor="#FFFFFF" stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {LIGHT_TOWER_XS.map(x => (
        <G key={x}>
          <Circle cx={x} cy={36} r={100} fill={`url(#${id})`} />
          <Path d={`M${x} 42v48`} stroke={palette.dark} strokeWidth={2.5} />
          <Path
            d={`M${x - 10} 33h21M${x - 10} 39h21`}
            stroke="#FFFFFF"
            strokeWidth={5}
            strokeDasharray="0.1 6.5"
            strokeLinecap="round"
          />
        </G>
      ))}
      <Path d="M0 82q160 10 320 0v52H0z" fill={palette.dark} />
      {CROWD_LAYERS.map(({ color, gaps }, index) => (
        <Path
          key={color}
          d={SEAT_ROWS}
          transform={`translate(${-index * 3} ${index * 1.4})`}
          stroke={color}
          strokeWidth={2.4}
          strokeDasharray={gaps}
          strokeLinecap="round"
          opacity={0.75}
        />
      ))}
      <Rect y={132} width={COVER_WIDTH} height={68} fill={palette.ground} />
      {palette.discipline && foregrounds[palette.discipline]}
    </G>
  );
}
