import { createContext, use } from 'react';

import type { Tone } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

export interface DialogOptions {
  icon: IconName;
  title: string;
  message: string;
  /** Shown in order, above the cancel button. Each closes the dialog. */
  actions: { label: string; tone?: Tone; onPress: () => void }[];
  cancelLabel?: string;
}

type ShowDialog = (options: DialogOptions) => void;

export const ShowDialogContext = createContext<ShowDialog>(() => {
  throw new Error('useDialog requires a DialogProvider ancestor');
});

export function useDialog(): ShowDialog {
  return use(ShowDialogContext);
}
