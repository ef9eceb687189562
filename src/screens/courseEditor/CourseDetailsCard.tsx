import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { RatingFields } from '@/components/RatingFields';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import { HOLE_COUNTS, type RatingCorrection } from '@/domain/course';
import type { CourseDraft, CourseValidation } from '@/domain/courseDraft';
import type { DraftUpdater } from '@/stores/useDraft';

interface CourseDetailsCardProps {
  draft: CourseDraft;
  errors: CourseValidation['errors'];
  ratingCorrection: RatingCorrection | null;
  updateDraft: DraftUpdater<CourseDraft>;
}

export function CourseDetailsCard({
  draft,
  errors,
  ratingCorrection,
  updateDraft,
}: CourseDetailsCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <TextField
        label="Course name"
        value={draft.name}
        error={errors.name}
        onChange={(name) => updateDraft({ name })}
      />
      <View style={styles.row}>
        <TextField
          label="Tee name"
          value={draft.teeName}
          error={errors.teeName}
          onChange={(teeName) => updateDraft({ teeName })}
          style={styles.column}
        />
        <SegmentedControl
          label="Course length"
          kind="field"
          options={HOLE_COUNTS}
          formatOption={(holeCount) => `${holeCount} holes`}
          value={draft.holeCount}
          onChange={(holeCount) => updateDraft({ holeCount })}
          style={[styles.column, styles.holeCount]}
        />
      </View>
      <RatingFields
        labels={{ courseRating: 'Course rating', slopeRating: 'Slope rating' }}
        values={draft}
        errors={errors}
        correction={ratingCorrection}
        onChange={updateDraft}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: 14 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  column: { flex: 1 },
  // Aligns with the outline of the text field beside it, which starts below its floating label.
  holeCount: { minHeight: 52, marginTop: 6 },
});
