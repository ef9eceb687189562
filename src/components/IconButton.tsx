import type { ReactNode } from 'react';

import type { ColorToken } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useAppTheme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  isFilled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'onSurface',
  isFilled,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, isFilled && styles.filled, disabled && styles.disabled]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.surfaceVariant },
  disabled: { opacity: 0.35 },
}));
