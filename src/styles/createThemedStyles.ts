import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeContext';
import type { Theme } from './themes';

/** Returns a hook that yields the style sheet for the current theme. Each sheet is built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
