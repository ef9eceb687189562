import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';

const FEATURES = [
  { icon: 'counter', title: 'Net score and Stableford', subtitle: 'Worked out as you play' },
  {
    icon: 'ghost-outline',
    title: 'Play against your best round',
    subtitle: 'See hole by hole if you are ahead',
  },
  {
    icon: 'airplane',
    title: 'No account, no signal needed',
    subtitle: 'Everything works on your phone',
  },
] as const;

export function FeatureList(): ReactNode {
  return (
    <View style={styles.list}>
      {FEATURES.map(({ icon, title, subtitle }) => (
        <ListRow
          key={icon}
          leading={<Avatar icon={icon} size={44} />}
          title={title}
          subtitle={subtitle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 4, padding: 8 },
});
