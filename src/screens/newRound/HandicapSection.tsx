import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { HandicapIndexField, PlusHandicapSwitch } from '@/components/HandicapFields';
import { RatingFields } from '@/components/RatingFields';
import { Section } from '@/components/Section';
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
        <RatingFields
          labels={{ courseRating: 'Rating', slopeRating: 'Slope' }}
          values={draft}
          errors={errors}
          correction={ratingCorrection}
          onChange={updateDraft}
        >
          <HandicapIndexField
            label="Your index"
            draft={draft.handicap}
            error={errors.handicap}
            onChange={(handicap) => updateDraft({ handicap })}
            style={styles.indexColumn}
          />
        </RatingFields>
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
  indexColumn: { flex: 1.35 },
});
