import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { MessageView } from '@/components/MessageView';
import { NewerDatabaseError } from '@/services/database/database';

const CONTENT = {
  startup: {
    errorIcon: 'database-alert-outline',
    title: 'Couldn’t open your rounds',
    message:
      'Nothing has been deleted. Free up some storage or restart your phone, then try again.',
    actionLabel: 'Try again',
  },
  newerDatabase: {
    errorIcon: 'update',
    title: 'Update Niblick',
    message:
      'Your rounds were saved by a newer version. Nothing has been deleted. Update the app to open them.',
    actionLabel: 'Try again',
  },
  render: {
    errorIcon: 'alert-circle-outline',
    title: 'Something went wrong',
    message: 'Niblick couldn’t show that screen. Nothing has been deleted.',
    actionLabel: 'Back to Home',
  },
} as const;

interface RecoveryScreenProps {
  phase: 'startup' | 'render';
  error: unknown;
  onRetry: () => void;
}

/** Renders outside the navigator, so it cannot use `Screen`. */
export function RecoveryScreen({ phase, error, onRetry }: RecoveryScreenProps): ReactNode {
  const content = CONTENT[error instanceof NewerDatabaseError ? 'newerDatabase' : phase];
  return (
    <SafeAreaView style={StyleSheet.absoluteFill}>
      <StatusBar style="auto" />
      <MessageView {...content} detail={String(error)} onPress={onRetry} />
    </SafeAreaView>
  );
}
