/** Colors that are the same in every theme. */
export const fixedColors = {
  black: '#000000',
  scrim: '#000000A6',
  gold: '#FFC23C',
  silver: '#B9C0CC',
  bronze: '#D9884B',
  frames: { gold: '#FFC23C', cardinal: '#F0313F', ice: '#22C3D6' },
  avatars: ['#8A6410', '#B5471B', '#1F4FB0', '#0E7490', '#A32A68', '#5B45C9', '#15734A', '#9B1C2A'],
} as const;
