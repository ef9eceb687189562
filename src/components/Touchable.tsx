import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '@/theme/useAppTheme';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a ripple on Android and a highlight on iOS, clipped to its shape. */
export function Touchable({
  role = 'button',
  onPress,
  children,
  ...props
}: TouchableProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={() => onPress()}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
