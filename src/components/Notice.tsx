import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from './AppText';
import { Button } from './Button';

interface NoticeProps {
  message: string;
  actionLabel: string;
  onPress: () => void;
}

/** An inline problem with a one-tap fix. */
export function Notice({ message, actionLabel, onPress }: NoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <AppText variant="bodySmall" role="alert" aria-live="polite">
        {message}
      </AppText>
      <Button isCompact tone="accent" label={actionLabel} onPress={onPress} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    alignItems: 'flex-start',
    gap: 8,
    padding: 12,
    borderRadius: RADIUS.field,
    backgroundColor: colors.accentContainer,
  },
}));
