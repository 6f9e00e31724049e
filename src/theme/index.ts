import { memoize } from 'es-toolkit';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, DARK_TONES, LIGHT_COLORS, LIGHT_TONES } from './colors';

export type { Colors, Tone } from './colors';
export * from './metrics';

export const LIGHT_THEME = {
  isDark: false,
  colors: LIGHT_COLORS,
  tones: LIGHT_TONES,
};
export type Theme = typeof LIGHT_THEME;
export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  tones: DARK_TONES,
};

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for the current theme's style sheet, which is built on first use. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (
    theme: Theme,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const getStyles = memoize((theme: Theme) =>
    StyleSheet.create(defineStyles(theme)),
  );
  return function useStyles() {
    return getStyles(useTheme());
  };
}
