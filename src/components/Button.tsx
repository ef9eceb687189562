import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type Tone, TONES } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  tone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isOutlined?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  /** Takes a share of the free width in a row. */
  grows?: boolean;
  /** Limits the font scale, for a button in a fixed row that cannot wrap. */
  isGridCell?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel,
  tone = 'primary',
  icon,
  trailingIcon,
  isCompact,
  isOutlined,
  isBusy,
  disabled,
  grows,
  isGridCell,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const { background, foreground } = TONES[disabled ? 'disabled' : tone];
  const iconSize = isCompact ? 18 : 22;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isCompact && styles.compact,
        isOutlined && { borderWidth: 1, borderColor: colors.outline },
        grows && styles.growing,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={iconSize} color={foreground} />}
      <AppText
        variant={isCompact ? 'control' : 'bodyBold'}
        color={foreground}
        align="center"
        isGridCell={isGridCell}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: BUTTON_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
  },
  compact: { gap: 5, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14 },
  growing: { flexGrow: 1 },
  label: { flexShrink: 1 },
});
