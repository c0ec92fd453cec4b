const blackoutColors = {
  background: '#000000',
  surface: '#131313',
  raised: '#1F1F1F',
  border: '#262626',
  text: '#F2F2F2',
  muted: '#9A9A9A',
  /** Text on a fill of `text`, such as the primary button. */
  inverseText: '#0A0A0A',
  /** Text on art, team colors and `accentSurface`, which are dark in every theme. */
  onDark: '#FFFFFF',
  /** Text on the `coin` and `streak` fills, which are bright in every theme. */
  onBright: '#0A0A0A',
  accent: '#F0313F',
  accentText: '#FF6B6B',
  accentSurface: '#8F1420',
  coin: '#FFC23C',
  streak: '#FF8A3D',
  success: '#10B981',
  warning: '#FBBF24',
  danger: '#FF6B6B',
  violet: '#8B6CFF',
  green: '#10B981',
  blue: '#3B9CFF',
  cyan: '#22C3D6',
  red: '#F0313F',
  orange: '#FF8A3D',
  pink: '#F062B0',
};

export type ColorToken = keyof typeof blackoutColors;

type Palette = Record<ColorToken, string>;

export interface Theme {
  name: string;
  isDark: boolean;
  /** For text and grounds. */
  colors: Palette;
  /** For icons, art, bars and tints. On a light ground these are brighter than text can be. */
  fills: Palette;
}

const whiteoutColors: Palette = {
  background: '#F6F4F1',
  surface: '#FFFFFF',
  raised: '#EAE7E2',
  border: '#DAD6D0',
  text: '#151413',
  muted: '#5F5B56',
  inverseText: '#FFFFFF',
  onDark: '#FFFFFF',
  onBright: '#0A0A0A',
  accent: '#C8102E',
  accentText: '#B30E29',
  accentSurface: '#A80D26',
  coin: '#9A5400',
  streak: '#B53B00',
  success: '#046C4B',
  warning: '#9A5400',
  danger: '#B30E29',
  violet: '#5B3FD1',
  green: '#046C4B',
  blue: '#0B5CB8',
  cyan: '#066A77',
  red: '#C8102E',
  orange: '#B53B00',
  pink: '#AD1F6C',
};

const whiteoutFills: Palette = {
  ...whiteoutColors,
  coin: '#F0A500',
  streak: '#F96D10',
  success: '#079A68',
  warning: '#EB9500',
  danger: '#DC1F38',
  violet: '#7352F0',
  green: '#079A68',
  blue: '#1A7DEB',
  cyan: '#059BB0',
  red: '#DC1F38',
  orange: '#F96D10',
  pink: '#DD3590',
};

function createDarkTheme(name: string, overrides: Partial<Palette> = {}): Theme {
  const colors = { ...blackoutColors, ...overrides };
  return { name, isDark: true, colors, fills: colors };
}

export const themes = {
  blackout: createDarkTheme('Blackout'),
  whiteout: { name: 'Whiteout', isDark: false, colors: whiteoutColors, fills: whiteoutFills },
  midnight: createDarkTheme('Midnight', {
    background: '#060B1C',
    surface: '#0F1730',
    raised: '#19233F',
    border: '#232F52',
    text: '#EEF2FF',
    muted: '#98A4C7',
    accent: '#FF5A66',
    accentText: '#FF8089',
    violet: '#A089FF',
    red: '#FF5A66',
  }),
  vintage: createDarkTheme('Vintage', {
    background: '#17110C',
    surface: '#241B13',
    raised: '#32261B',
    border: '#413223',
    text: '#F6EBD9',
    muted: '#B8A68C',
    accent: '#E0A84A',
    accentText: '#EDBE6C',
    accentSurface: '#7A2A1C',
    violet: '#AC96FF',
    red: '#F8716A',
  }),
} satisfies Record<string, Theme>;

export type ThemeId = keyof typeof themes;
