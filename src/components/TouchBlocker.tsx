import debounce from 'lodash.debounce';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlockTouchesContext, DOUBLE_TAP_INTERVAL_MS } from '@/hooks/useBlockTouches';

/** Provides `useBlockTouches`, by covering the app with a transparent view. */
export function TouchBlocker({ children }: { children: ReactNode }): ReactNode {
  const [isBlocking, setIsBlocking] = useState(false);
  const [scheduleUnblock] = useState(() =>
    debounce(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS),
  );

  const blockTouches = useCallback(() => {
    setIsBlocking(true);
    scheduleUnblock();
  }, [scheduleUnblock]);

  return (
    <BlockTouchesContext value={blockTouches}>
      {children}
      {isBlocking && (
        <View
          testID="touch-blocker"
          collapsable={false}
          onStartShouldSetResponder={() => true}
          style={StyleSheet.absoluteFill}
        />
      )}
    </BlockTouchesContext>
  );
}
