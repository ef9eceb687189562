import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Layout';

interface ListRowProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

export function ListRow({ leading, title, subtitle, trailing }: ListRowProps): ReactNode {
  return (
    <Row gap={12} style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="caption">{subtitle}</AppText>
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56 },
  text: { flex: 1, paddingVertical: 8 },
});
