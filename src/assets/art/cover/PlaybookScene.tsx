import { G, Path } from 'react-native-svg';
import type { Discipline } from './coverPalette';

interface Diagram {
  markings: string;
  /** The players' positions, as space-separated "x,y" pairs. */
  offense: string;
  defense: string;
  routes: string;
}

const diagrams: Record<Discipline, Diagram> = {
  football: {
    markings: 'M-20 28H340M-20 70H340M-20 112H340M-20 154H340M-20 196H340',
    offense: '66,126 116,126 138,126 160,126 182,126 204,126 252,132 160,160',
    defense: '88,88 128,98 160,98 192,98 178,66 230,92',
    routes: 'M66 116V66l56-30m-12-1 12 1-6 11M252 122V44m-7 10 7-10 7 10M172 162q46 4 52-42m-8 8 8-8 5 10',
  },
  basketball: {
    markings: 'M-20 20H340M132 20v78h56V20M132 98a28 28 0 0 0 56 0M48 20v26a112 104 0 0 0 224 0V20M150 32h20',
    offense: '160,166 70,128 250,128 112,62 212,96',
    defense: '158,140 90,108 232,112 138,56 196,70',
    routes: 'M172 166q42 0 68-28m-12 2 12-2-1 12M66 116Q62 44 136 36m-10-6 10 6-8 8',
  },
  baseball: {
    markings: 'M160 184 10 44M160 184 310 44M104 132l56-52 56 52M76 106Q160 0 244 106',
    offense: '160,132 222,112 192,76 128,76 98,112 160,30 66,52 254,52',
    defense: '146,178 214,138',
    routes: 'M139 76h40m-9-7 9 7-9 7M199 85l15 18m-11-3 11 3-1-11M146 166 130 90m-5 11 5-11 9 8',
  },
  volleyball: {
    markings: 'M36 34H284V168H36zM160 20V182M118 34V168M202 34V168',
    offense: '140,56 140,112 134,148 78,58 66,102 80,146',
    defense: '178,54 178,78 180,140 240,60 254,102 226,112',
    routes: 'M78 104l50 7m-9-8 9 8-11 5M134 102q-14-18-2-36m-11 4 11-4 1 12M152 60 258 150m-4-12 4 12-13-2',
  },
  soccer: {
    markings: 'M-20 24H340M72 24v76H248V24M122 24v30h76V24M130 100q30 30 60 0M138 24V12h44v12',
    offense: '150,160 236,140 84,130 168,84',
    defense: '160,38 122,78 200,70 176,126 220,106',
    routes:
      'M162 158l62-14m-11-5 11 5-8 9M244 130q30-44-62-44m10-7-10 7 10 7M86 118q4-56 46-66m-11-4 11 4-7 10',
  },
};

function repeatShape(positions: string, shape: string): string {
  return positions
    .split(' ')
    .map(position => `M${position}${shape}`)
    .join('');
}

/** A play drawn on the coach's board. */
export function PlaybookScene({ discipline }: { discipline: Discipline }) {
  const { markings, offense, defense, routes } = diagrams[discipline];
  return (
    <G
      transform="rotate(-6 160 100)"
      stroke="#FFFFFF"
      strokeWidth={3}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={markings} strokeOpacity={0.2} strokeWidth={2} />
      <Path d={repeatShape(offense, 'm-7 0a7 7 0 1 0 14 0a7 7 0 1 0-14 0')} />
      <Path d={repeatShape(defense, 'm-6-6 12 12m0-12-12 12')} strokeOpacity={0.6} />
      <Path d={routes} stroke="#FFC23C" />
    </G>
  );
}
