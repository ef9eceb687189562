import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { RADIUS } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isCompact?: boolean;
}

export function Badge({ label, tone = 'tonal', icon, isCompact }: BadgeProps): ReactNode {
  const { colors } = useAppTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[styles.badge, isCompact && styles.compact, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <AppText
        variant={isCompact ? 'footnoteBold' : 'captionBold'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4.5,
    borderRadius: RADIUS.field,
  },
  compact: { paddingHorizontal: 9, paddingVertical: 3 },
  label: { flexShrink: 1 },
});
