import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialog } from './useDialog';
import { useRootNavigation } from './useRootNavigation';

/**
 * Asks before a form is left while `isDirty`. Returns a function that turns the guard off, to call
 * before navigating away after a save.
 */
export function useDiscardGuard(isDirty: boolean, message: string): () => void {
  const navigation = useRootNavigation();
  const showDialog = useDialog();
  const isDisabledRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isDisabledRef.current) {
      leaveScreen();
      return;
    }
    showDialog({
      icon: 'pencil-off-outline',
      title: 'Discard your changes?',
      message,
      actions: [{ label: 'Discard', tone: 'destructive', onPress: leaveScreen }],
      cancelLabel: 'Keep editing',
    });
  });

  return () => {
    isDisabledRef.current = true;
  };
}
