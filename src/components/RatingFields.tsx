import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RatingCorrection } from '@/domain/course';
import { describeRatingCorrection } from '@/format/rounds';

import { Notice } from './Notice';
import { TextField } from './TextField';

type RatingTexts = Record<'courseRating' | 'slopeRating', string>;

interface RatingFieldsProps {
  labels: RatingTexts;
  values: RatingTexts;
  errors: Partial<RatingTexts>;
  correction: RatingCorrection | null;
  onChange: (values: Partial<RatingTexts>) => void;
  /** A field shown before the two ratings, in the same row. */
  children?: ReactNode;
}

export function RatingFields({
  labels,
  values,
  errors,
  correction,
  onChange,
  children,
}: RatingFieldsProps): ReactNode {
  return (
    <>
      <View style={styles.row}>
        {children}
        <TextField
          label={labels.courseRating}
          keyboardType="decimal-pad"
          value={values.courseRating}
          error={errors.courseRating}
          onChange={(courseRating) => onChange({ courseRating })}
          style={styles.field}
        />
        <TextField
          label={labels.slopeRating}
          keyboardType="number-pad"
          value={values.slopeRating}
          error={errors.slopeRating}
          onChange={(slopeRating) => onChange({ slopeRating })}
          style={styles.field}
        />
      </View>
      {correction && (
        <Notice
          message={describeRatingCorrection(correction)}
          actionLabel={`Use ${correction.suggestedRating.toFixed(1)}`}
          onPress={() => onChange({ courseRating: correction.suggestedRating.toFixed(1) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  field: { flex: 1 },
});
