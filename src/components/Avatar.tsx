import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import type { TextVariant } from '@/theme/typography';
import { useAppTheme } from '@/theme/useAppTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface AvatarProps {
  /** Takes precedence over `text`. */
  icon?: IconName;
  text?: string;
  textVariant?: TextVariant;
  tone?: Tone;
  size?: number;
}

/** A decorative circle that holds an icon, an initial or a number. */
export function Avatar({
  icon,
  text,
  textVariant = 'control',
  tone = 'tonal',
  size = 36,
}: AvatarProps): ReactNode {
  const { colors } = useAppTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[background] },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.52)} color={foreground} />
      ) : (
        <AppText variant={textVariant} color={foreground} isGridCell>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
