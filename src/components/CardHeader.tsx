import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Layout';

interface CardHeaderProps {
  title: string;
  subtitle: string;
  /** Shown at the trailing edge, or below the title if large text leaves no room. */
  children?: ReactNode;
}

export function CardHeader({ title, subtitle, children }: CardHeaderProps): ReactNode {
  return (
    <Row wraps gap={4}>
      <View style={styles.text}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText variant="caption">{subtitle}</AppText>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
});
