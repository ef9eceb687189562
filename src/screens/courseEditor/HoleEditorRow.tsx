import { type ReactNode, useState } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/FieldError';
import { Row } from '@/components/Layout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { PARS } from '@/domain/course';
import { type HoleDraft, isStrokeIndexComplete } from '@/domain/courseDraft';
import { useFieldError } from '@/hooks/useFieldError';
import { GRID_MAX_FONT_SCALE, GUTTER, MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';
import { FONT_FAMILIES } from '@/theme/typography';
import { createThemedStyles, useAppTheme } from '@/theme/useAppTheme';

interface HoleEditorRowProps {
  hole: HoleDraft;
  error: string | undefined;
  onChange: (holeNumber: number, fields: Partial<HoleDraft>) => void;
  /** Called when the stroke index can take no further digit, or is submitted. */
  onComplete: (holeNumber: number) => void;
  registerInput: (holeNumber: number, input: TextInput | null) => void;
}

export function HoleEditorRow({
  hole,
  error,
  onChange,
  onComplete,
  registerInput,
}: HoleEditorRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  // A focused field shows its value as a placeholder until a digit replaces it. On Android,
  // `selectTextOnFocus` can select the first digit typed, which turns "17" into "7".
  const [isReplacing, setIsReplacing] = useState(false);
  const { visibleError, handleChange, handleBlur } = useFieldError({
    value: hole.strokeIndex,
    error,
    onChange: (strokeIndex) => {
      setIsReplacing(false);
      onChange(hole.number, { strokeIndex });
      if (isStrokeIndexComplete(strokeIndex)) {
        onComplete(hole.number);
      }
    },
  });

  return (
    <View style={styles.row}>
      <Row justify="space-between">
        <AppText aria-hidden variant="bodyBold" isGridCell style={styles.number}>
          {hole.number}
        </AppText>
        <SegmentedControl
          label={`Hole ${hole.number} par`}
          kind="field"
          options={PARS}
          value={hole.par}
          onChange={(par) => onChange(hole.number, { par })}
          style={styles.par}
        />
        <TextInput
          ref={(input) => registerInput(hole.number, input)}
          aria-label={`Hole ${hole.number} stroke index`}
          keyboardType="number-pad"
          submitBehavior="submit"
          selectionColor={colors.progress}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          value={isReplacing ? '' : hole.strokeIndex}
          placeholder={hole.strokeIndex}
          placeholderTextColor={colors.onSurfaceVariant}
          onChangeText={handleChange}
          onFocus={() => setIsReplacing(true)}
          onBlur={() => {
            setIsReplacing(false);
            handleBlur();
          }}
          onSubmitEditing={() => onComplete(hole.number)}
          style={[styles.input, visibleError !== undefined && styles.invalidInput]}
        />
      </Row>
      <FieldError message={visibleError} align="right" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: 3,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
  number: { width: 26 },
  par: { width: MIN_TOUCH_SIZE * PARS.length + 8 },
  input: {
    width: 72,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.outline,
    color: colors.onSurface,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 16,
    textAlign: 'center',
  },
  invalidInput: { borderWidth: 2, borderColor: colors.error, color: colors.error },
}));
