import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  accessibilityLabel?: string;
  hint: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A labelled switch whose whole row is the touch target. */
export function SwitchRow({
  label,
  accessibilityLabel,
  hint,
  value,
  onChange,
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel ?? label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="bodyBold">{label}</AppText>
        <AppText variant="caption" style={styles.hint}>
          {hint}
        </AppText>
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: 8,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
    paddingVertical: 4,
  },
  hint: { flexShrink: 1 },
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: colors.outlineVariant },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.progress },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: colors.switchThumb,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.35)',
  },
}));
