import type { ReactNode } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';

import type { IconName } from '@/theme/icons';
import { TAB_BAR_OVERLAP } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';
import darkIllustration from '@assets/empty-dark.png';
import lightIllustration from '@assets/empty-light.png';

import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Button } from './Button';

interface MessageViewProps {
  /** Replaces the illustration. */
  errorIcon?: IconName;
  title: string;
  message: string;
  detail?: string;
  actionLabel: string;
  onPress: () => void;
}

/** A full-screen empty or error state with its next step. */
export function MessageView({
  errorIcon,
  title,
  message,
  detail,
  actionLabel,
  onPress,
}: MessageViewProps): ReactNode {
  const { dark } = useAppTheme();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {errorIcon ? (
        <Avatar icon={errorIcon} tone="error" size={88} />
      ) : (
        <Image
          aria-hidden
          source={dark ? darkIllustration : lightIllustration}
          style={styles.illustration}
        />
      )}
      <AppText variant="headline" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center">
        {message}
      </AppText>
      <Button label={actionLabel} onPress={onPress} style={styles.action} />
      {detail !== undefined && (
        <AppText variant="footnote" align="center" selectable>
          {detail}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 32,
    paddingTop: 8,
    paddingBottom: TAB_BAR_OVERLAP + 24,
  },
  illustration: { width: 200, height: 160 },
  title: { marginTop: 10 },
  action: { marginVertical: 10, paddingHorizontal: 28 },
});
