import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';
import type { AppTheme } from './themes';

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Builds a light and a dark style sheet once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useAppTheme().dark ? darkStyles : lightStyles;
  };
}
