import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { HandicapIndexField, PlusHandicapSwitch } from '@/components/HandicapFields';
import { RatingNotice } from '@/components/RatingNotice';
import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import type { RatingCorrection } from '@/domain/course';
import type { RoundDraft, RoundValidation } from '@/domain/roundDraft';
import type { DraftUpdater } from '@/stores/useDraft';

interface HandicapSectionProps {
  draft: RoundDraft;
  errors: RoundValidation['errors'];
  ratingCorrection: RatingCorrection | null;
  updateDraft: DraftUpdater<RoundDraft>;
}

export function HandicapSection({
  draft,
  errors,
  ratingCorrection,
  updateDraft,
}: HandicapSectionProps): ReactNode {
  return (
    <Section title="Handicap">
      <Card style={styles.card}>
        <View style={styles.row}>
          <HandicapIndexField
            label="Your index"
            draft={draft.handicap}
            error={errors.handicap}
            onChange={(handicap) => updateDraft({ handicap })}
            style={styles.indexColumn}
          />
          <TextField
            label="Rating"
            keyboardType="decimal-pad"
            value={draft.courseRating}
            error={errors.courseRating}
            onChange={(courseRating) => updateDraft({ courseRating })}
            style={styles.column}
          />
          <TextField
            label="Slope"
            keyboardType="number-pad"
            value={draft.slopeRating}
            error={errors.slopeRating}
            onChange={(slopeRating) => updateDraft({ slopeRating })}
            style={styles.column}
          />
        </View>
        {ratingCorrection && (
          <RatingNotice
            correction={ratingCorrection}
            onCorrect={(courseRating) => updateDraft({ courseRating })}
          />
        )}
        <PlusHandicapSwitch
          draft={draft.handicap}
          onChange={(handicap) => updateDraft({ handicap })}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: 14, paddingBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  indexColumn: { flex: 1.35 },
  column: { flex: 1 },
});
