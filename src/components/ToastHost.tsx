import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { hideToast, TOAST_TYPE, type ToastProps } from '@/services/toast';
import { FLOATING_SHADOW, GUTTER, MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

function ToastContent({ text1, props: { action } }: ToastConfigParams<ToastProps>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.toast, !action && styles.nonInteractive]}>
      <AppText variant="bodySmall" color="inverseOnSurface" role="alert" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.label}
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <AppText variant="bodyBold" color="inversePrimary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted off screen, where a screen reader would find it.
  [TOAST_TYPE]: (params) => params.isVisible && <ToastContent {...params} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} type={TOAST_TYPE} topOffset={insets.top + 4} />;
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    minHeight: 52,
    marginHorizontal: 12,
    paddingHorizontal: 4,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.headerOutline,
    backgroundColor: colors.inverseSurface,
    boxShadow: FLOATING_SHADOW,
  },
  nonInteractive: { pointerEvents: 'none' },
  message: { flex: 1, padding: 12 },
  action: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: GUTTER,
    borderRadius: RADIUS.field,
  },
}));
