import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { joinDetails } from '@/format/text';
import type { Tone } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

interface PickerCardProps {
  actionLabel: string;
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** Shows the current choice and opens the sheet that changes it. */
export function PickerCard({
  actionLabel,
  icon,
  tone,
  title,
  subtitle,
  onPress,
}: PickerCardProps): ReactNode {
  return (
    <Card
      aria-label={joinDetails(actionLabel, title, subtitle)}
      onPress={onPress}
      style={styles.card}
    >
      <ListRow
        leading={<Avatar icon={icon} tone={tone} />}
        title={title}
        subtitle={subtitle}
        trailing={
          <AppText variant="bodyBold" color="primary" isGridCell>
            Change
          </AppText>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 7 },
});
