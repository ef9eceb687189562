import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { StyleSheet, type TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Figtree_500Medium,
  Figtree_700Bold,
  Fraunces_600SemiBold,
  ...MaterialCommunityIcons.font,
};

/** One family per weight: on Android, a bold `fontWeight` replaces a loaded font with the system's. */
export const FONT_FAMILIES = {
  serif: 'Fraunces_600SemiBold',
  medium: 'Figtree_500Medium',
  bold: 'Figtree_700Bold',
} as const;

function createTextStyle(
  family: keyof typeof FONT_FAMILIES,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return { fontFamily: FONT_FAMILIES[family], fontSize, lineHeight, fontVariant: ['tabular-nums'] };
}

export const TEXT_STYLES = StyleSheet.create({
  displayLarge: createTextStyle('serif', 40, 48),
  display: createTextStyle('serif', 34, 42),
  total: createTextStyle('serif', 36, 42),
  headline: createTextStyle('serif', 26, 32),
  titleLarge: createTextStyle('serif', 22, 28),
  title: createTextStyle('serif', 19, 24),
  statistic: createTextStyle('bold', 22, 26),
  body: createTextStyle('medium', 16, 22),
  bodyBold: createTextStyle('bold', 16, 21),
  control: createTextStyle('bold', 14, 17),
  bodySmall: createTextStyle('medium', 14, 19),
  caption: createTextStyle('medium', 13, 17),
  captionBold: createTextStyle('bold', 13, 17),
  footnote: createTextStyle('medium', 12, 16),
  footnoteBold: createTextStyle('bold', 12, 16),
  label: { ...createTextStyle('bold', 12, 16), letterSpacing: 0.6, textTransform: 'uppercase' },
});

export type TextVariant = keyof typeof TEXT_STYLES;
