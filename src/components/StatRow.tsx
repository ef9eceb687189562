import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from './AppText';

export interface Statistic {
  label: string;
  value: string;
  color?: ColorToken;
}

/** Returns the statistics as text, for the accessibility label of a pressable card. */
export function describeStatistics(statistics: readonly Statistic[]): string {
  return statistics.map(({ label, value }) => `${label} ${value}`).join(', ');
}

interface SizeProps {
  isLarge?: boolean;
  /** Limits the font scale, for a row in a fixed footer. */
  isGridCell?: boolean;
}

const StatCell = memo(function StatCell({
  label,
  value,
  color,
  isLarge,
  isGridCell,
}: Statistic & SizeProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.cell, isLarge && styles.largeCell]}
    >
      <AppText variant={isLarge ? 'total' : 'statistic'} color={color} isGridCell={isGridCell}>
        {value}
      </AppText>
      <AppText variant="footnote" isGridCell={isGridCell}>
        {label}
      </AppText>
    </View>
  );
});

interface StatRowProps extends SizeProps {
  statistics: readonly Statistic[];
  /** Shows every value in the muted colour. */
  isMuted?: boolean;
}

export function StatRow({ statistics, isMuted, ...sizeProps }: StatRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value, color }, index) => (
        <StatCell
          key={index}
          label={label}
          value={value}
          color={isMuted ? 'onSurfaceVariant' : color}
          {...sizeProps}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The negative cell margin puts the first divider of each line outside the clipped row.
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8, overflow: 'hidden' },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: 52,
    marginLeft: -1,
    paddingHorizontal: 6,
    borderLeftWidth: 1,
    borderColor: colors.outlineVariant,
  },
  largeCell: { minWidth: '30%' },
}));
