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

/** Builds the style sheet once per theme and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (
    theme: Theme,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(defineStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
