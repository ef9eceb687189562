import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Section } from './Section';
import { Touchable } from './Touchable';

interface OptionGridProps<Value extends string> {
  title: string;
  options: readonly Value[];
  labels: Record<Value, string>;
  /** Shown instead of `labels`, which screen readers still announce. */
  shortLabels?: Partial<Record<Value, string>>;
  icons?: Record<Value, IconName>;
  columnCount: number;
  value: Value;
  onChange: (value: Value) => void;
}

/** A titled radio group that shows every option. The last option fills the rest of its row. */
export function OptionGrid<Value extends string>({
  title,
  options,
  labels,
  shortLabels,
  icons,
  columnCount,
  value,
  onChange,
}: OptionGridProps<Value>): ReactNode {
  const styles = useStyles();
  // Just under an even share, so that rounding cannot wrap the last column.
  const minWidth = `${99.9 / columnCount}%` as const;
  const fullRowOptionCount = options.length - (options.length % columnCount);
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {options.map((option, index) => {
          const grows = index < fullRowOptionCount || index === options.length - 1;
          const isSelected = option === value;
          const color = isSelected ? 'onPrimary' : 'onSurface';
          return (
            <View key={option} style={[styles.cell, { minWidth }, grows && styles.growingCell]}>
              <Touchable
                role="radio"
                aria-label={labels[option]}
                aria-checked={isSelected}
                onPress={() => onChange(option)}
                style={[styles.option, icons && styles.iconOption, isSelected && styles.selected]}
              >
                {icons && <Icon name={icons[option]} color={color} />}
                <AppText variant={icons ? 'footnoteBold' : 'control'} color={color} align="center">
                  {shortLabels?.[option] ?? labels[option]}
                </AppText>
              </Touchable>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { padding: 3 },
  growingCell: { flexGrow: 1 },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 1,
    paddingVertical: 4,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  iconOption: { minHeight: 60, gap: 2 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
