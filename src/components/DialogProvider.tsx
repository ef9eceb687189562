import { type ReactNode, useState } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { useBlockTouches } from '@/hooks/useBlockTouches';
import { type DialogOptions, ShowDialogContext } from '@/hooks/useDialog';
import { MODAL_MAX_HEIGHT_RATIO, RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { Fill } from './Layout';

/** Provides `useDialog` and renders the app's one confirmation dialog. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MODAL_MAX_HEIGHT_RATIO;
  const blockTouches = useBlockTouches();
  // `dialog` outlives `isVisible`, so that its text stays while it fades out.
  const [dialog, setDialog] = useState<DialogOptions | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  function showDialog(options: DialogOptions): void {
    Keyboard.dismiss();
    blockTouches();
    setDialog(options);
    setIsVisible(true);
  }

  function hideDialog(): void {
    blockTouches();
    setIsVisible(false);
  }

  return (
    <ShowDialogContext value={showDialog}>
      <Fill collapsable={false} aria-hidden={isVisible}>
        {children}
      </Fill>
      <Modal
        visible={isVisible}
        onDismiss={hideDialog}
        overlayAccessibilityLabel="Dismiss"
        contentContainerStyle={styles.dialog}
      >
        {dialog && (
          <View role="alertdialog" aria-label={dialog.title} style={{ maxHeight }}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
              <Avatar
                icon={dialog.icon}
                size={48}
                tone={dialog.actions[0]?.tone === 'destructive' ? 'error' : 'tonal'}
              />
              <AppText variant="titleLarge" role="heading">
                {dialog.title}
              </AppText>
              <AppText color="onSurfaceVariant">{dialog.message}</AppText>
            </ScrollView>
            <View style={styles.actions}>
              {dialog.actions.map(({ label, tone, onPress }) => (
                <Button
                  key={label}
                  label={label}
                  tone={tone}
                  onPress={() => {
                    hideDialog();
                    onPress();
                  }}
                />
              ))}
              <Button label={dialog.cancelLabel ?? 'Cancel'} tone="plain" onPress={hideDialog} />
            </View>
          </View>
        )}
      </Modal>
    </ShowDialogContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialog: { marginHorizontal: 24, borderRadius: RADIUS.sheet, backgroundColor: colors.surface },
  content: { gap: 8, padding: 24, paddingBottom: 8 },
  actions: { gap: 8, paddingHorizontal: 24, paddingVertical: 12 },
}));
