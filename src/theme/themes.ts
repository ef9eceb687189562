import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, type MD3Theme } from 'react-native-paper';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';
import { RADIUS } from './metrics';
import { FONT_FAMILIES } from './typography';

export type AppTheme = Pick<MD3Theme, 'dark' | 'roundness' | 'fonts' | 'colors'> & {
  colors: Colors;
};

/** Importing Paper's own themes as a base would put all of Paper into the bundle. */
function createPaperTheme(colors: Colors): AppTheme {
  const { primary, onPrimary, primaryContainer, surface } = colors;
  return {
    dark: colors === DARK_COLORS,
    roundness: RADIUS.field,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.medium, fontWeight: undefined, letterSpacing: 0 },
    }),
    colors: {
      ...colors,
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: primary,
      tertiary: colors.accent,
      onTertiary: colors.onAccent,
      tertiaryContainer: colors.accentContainer,
      onTertiaryContainer: colors.onSurface,
      onErrorContainer: colors.error,
      onBackground: colors.onSurface,
      surfaceDisabled: colors.outlineVariant,
      onSurfaceDisabled: colors.onSurfaceVariant,
      shadow: '#000000',
      scrim: '#000000',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const PAPER_THEMES = {
  light: createPaperTheme(LIGHT_COLORS),
  dark: createPaperTheme(DARK_COLORS),
};

/** React Navigation draws no text in this app, so only its colours are themed. */
export function createNavigationTheme({ dark, colors }: AppTheme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.accent,
    },
  };
}
