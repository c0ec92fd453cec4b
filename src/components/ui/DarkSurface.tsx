import type { ReactNode } from 'react';
import { ThemeContext, themes } from '../../styles';

/** Gives its children the dark theme's colors, for art and video that stay dark in the light theme. */
export function DarkSurface({ children }: { children: ReactNode }) {
  return <ThemeContext value={themes.blackout}>{children}</ThemeContext>;
}
