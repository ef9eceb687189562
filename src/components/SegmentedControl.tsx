import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  /** "tabs" switches the content of a screen; "field" sets a value inside a card. */
  kind: 'tabs' | 'field';
  options: readonly Value[];
  formatOption?: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  kind,
  options,
  formatOption = String,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isField = kind === 'field';
  return (
    <View
      role={isField ? 'radiogroup' : 'tablist'}
      aria-label={label}
      style={[styles.track, isField && styles.fieldTrack, style]}
    >
      {options.map((option) => {
        const isSelected = option === value;
        const text = formatOption(option);
        const accessibilityProps = isField
          ? ({
              role: 'radio',
              'aria-label': `${label} ${text}`,
              'aria-checked': isSelected,
            } as const)
          : ({ role: 'tab', 'aria-label': text, 'aria-selected': isSelected } as const);
        return (
          <Touchable
            key={option}
            {...accessibilityProps}
            onPress={() => onChange(option)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.indicator} />}
            <AppText
              variant="bodyBold"
              color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
              isGridCell
              style={styles.label}
            >
              {text}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.field,
    backgroundColor: colors.outlineVariant,
  },
  fieldTrack: { backgroundColor: colors.surfaceVariant },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.field,
  },
  indicator: {
    position: 'absolute',
    inset: 3,
    borderRadius: RADIUS.field - 3,
    backgroundColor: colors.primary,
  },
  label: { fontSize: 14.5 },
}));
