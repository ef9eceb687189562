import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface RowProps extends ViewProps {
  gap?: number;
  /** Moves children that do not fit, as with large text, to a new line. */
  wraps?: boolean;
  justify?: 'center' | 'space-between';
}

export function Row({ gap = 8, wraps, justify, style, ...viewProps }: RowProps): ReactNode {
  return (
    <View
      style={[styles.row, wraps && styles.wrap, { gap, justifyContent: justify }, style]}
      {...viewProps}
    />
  );
}

/** Takes the space that its siblings leave. */
export function Fill({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.fill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
