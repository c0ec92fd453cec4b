import type { WordLetterState } from '../api/schema';
import { mixColors } from './color';
import type { Theme } from './themes';

export interface LetterColors {
  fill: string;
  text: string;
}

const standardColors = {
  correct: { fill: '#0A8558', text: '#FFFFFF' },
  present: { fill: '#9A6E08', text: '#FFFFFF' },
};

// On a light ground, the dark gold of `standardColors` reads as brown.
const lightColors = { ...standardColors, present: { fill: '#FFC23C', text: '#0A0A0A' } };

const highContrastColors = {
  correct: { fill: '#FF8A3D', text: '#0A0A0A' },
  present: { fill: '#8CC8FF', text: '#0A0A0A' },
};

export function getTileColors(
  { colors, isDark }: Theme,
  state: WordLetterState,
  isHighContrast: boolean,
): LetterColors {
  const themeColors = isDark ? standardColors : lightColors;
  if (state !== 'absent') return (isHighContrast ? highContrastColors : themeColors)[state];
  return {
    fill: isDark ? mixColors(colors.background, colors.text, 0.18) : colors.muted,
    text: colors.onDark,
  };
}

/** `state` is undefined for a letter that has not been guessed. */
export function getKeyColors(
  theme: Theme,
  state: WordLetterState | undefined,
  isHighContrast: boolean,
): LetterColors {
  const { colors, isDark } = theme;
  if (!state)
    return { fill: mixColors(colors.background, colors.text, isDark ? 0.25 : 0.12), text: colors.text };
  if (state === 'absent' && isDark)
    return { fill: colors.surface, text: mixColors(colors.surface, colors.muted, 0.82) };
  return getTileColors(theme, state, isHighContrast);
}
