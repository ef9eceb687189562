import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Fill, Row } from '@/components/Layout';
import type { IconName } from '@/theme/icons';
import { createThemedStyles } from '@/theme/useAppTheme';

interface BarProps {
  value: number;
  maxValue: number;
  isHighlighted?: boolean;
}

export function Bar({ value, maxValue, isHighlighted }: BarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {value > 0 && (
        <View
          style={[
            styles.fill,
            isHighlighted && styles.highlightedFill,
            { width: `${(value / maxValue) * 100}%` },
          ]}
        />
      )}
    </View>
  );
}

interface BarRowProps extends BarProps {
  icon?: IconName;
  label: string;
  valueText: string;
}

export function BarRow({ icon, label, valueText, ...barProps }: BarRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={`${label}: ${valueText}`} style={styles.row}>
      <Row gap={6}>
        {icon && <Icon name={icon} size={18} />}
        <Fill>
          <AppText variant="bodySmall">{label}</AppText>
        </Fill>
        <AppText variant="control">{valueText}</AppText>
      </Row>
      <Bar {...barProps} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 4 },
  track: { height: 8, borderRadius: 4, backgroundColor: colors.surfaceVariant },
  fill: { height: 8, minWidth: 8, borderRadius: 4, backgroundColor: colors.progress },
  highlightedFill: { backgroundColor: colors.accent },
}));
