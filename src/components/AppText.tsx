import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { GRID_MAX_FONT_SCALE } from '@/theme/metrics';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';
import { useAppTheme } from '@/theme/useAppTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'center' | 'right';
  /** Limits the system font scale, for a cell of fixed width. */
  isGridCell?: boolean;
}

const MUTED_VARIANTS: readonly TextVariant[] = ['caption', 'footnote', 'label'];

export function AppText({
  variant = 'body',
  color,
  align,
  isGridCell,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useAppTheme();
  const defaultColor = MUTED_VARIANTS.includes(variant) ? 'onSurfaceVariant' : 'onSurface';
  return (
    <Text
      maxFontSizeMultiplier={isGridCell ? GRID_MAX_FONT_SCALE : undefined}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
