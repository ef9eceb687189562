import type { ReactNode } from 'react';
import {
  type AccessibilityProps,
  Platform,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { RIPPLE_COLOR } from '@/theme/colors';

const HAS_RIPPLE = Platform.OS === 'android';
const RIPPLE = { color: RIPPLE_COLOR, foreground: true };

interface TouchableProps extends AccessibilityProps {
  /** Called without the press event. */
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. A press shows a ripple on Android and dims the control on iOS. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      android_ripple={RIPPLE}
      onPress={() => onPress()}
      style={
        HAS_RIPPLE ? [style, styles.clipped] : ({ pressed }) => [style, pressed && styles.dimmed]
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  dimmed: { opacity: 0.62 },
});
