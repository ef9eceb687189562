import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '@/hooks/useRootNavigation';
import { GUTTER } from '@/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Fill, Row } from './Layout';

interface HeaderProps {
  title: string;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: HeaderProps): ReactNode {
  return (
    <Row wraps justify="space-between" style={styles.tabHeader}>
      <AppText variant="display" role="heading">
        {title}
      </AppText>
      {children}
    </Row>
  );
}

export function FormHeader({ title, children }: HeaderProps): ReactNode {
  const navigation = useRootNavigation();
  return (
    <Row wraps gap={6} style={[styles.stackHeader, styles.formHeader]}>
      <IconButton icon="close" label="Close" onPress={navigation.goBack} />
      <AppText variant="title" role="heading" aria-live="polite" style={styles.formTitle}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

/** The top row of a dark header. */
export function BackHeader({ title, children }: Partial<HeaderProps>): ReactNode {
  const navigation = useRootNavigation();
  return (
    <Row gap={6} style={styles.stackHeader}>
      <IconButton icon="arrow-left" label="Back" color="onHeader" onPress={navigation.goBack} />
      <Fill>
        {title !== undefined && (
          <AppText variant="title" color="onHeader" role="heading">
            {title}
          </AppText>
        )}
      </Fill>
      {children}
    </Row>
  );
}

interface HeaderSummaryProps {
  title: string;
  subtitle: string;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

/** The part of a dark header that scrolls with the content. */
export function HeaderSummary({ title, subtitle, children }: HeaderSummaryProps): ReactNode {
  return (
    <View style={styles.summary}>
      <AppText variant="headline" color="onHeader" role="heading">
        {title}
      </AppText>
      <AppText variant="bodySmall" color="onHeaderMuted">
        {subtitle}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tabHeader: { minHeight: 68, paddingHorizontal: GUTTER, paddingVertical: 10 },
  stackHeader: { minHeight: 52, paddingHorizontal: 6 },
  formHeader: { justifyContent: 'flex-end', paddingRight: GUTTER, paddingVertical: 4 },
  summary: { gap: 3, paddingHorizontal: 20, paddingBottom: 18 },
  formTitle: { flexGrow: 1 },
});
