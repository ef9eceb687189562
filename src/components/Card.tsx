import type { ReactNode } from 'react';
import { type AccessibilityProps, type StyleProp, View, type ViewStyle } from 'react-native';

import { CARD_GAP, CARD_SHADOW, GUTTER, RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useAppTheme';

import { Touchable } from './Touchable';

interface CardProps extends AccessibilityProps {
  /** Removes the padding and gap, for rows that run from edge to edge. */
  isFlush?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ isFlush, onPress, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, isFlush ? styles.flush : styles.padded, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: RADIUS.card, boxShadow: CARD_SHADOW },
  padded: { padding: GUTTER, gap: CARD_GAP },
  flush: { overflow: 'hidden' },
}));
