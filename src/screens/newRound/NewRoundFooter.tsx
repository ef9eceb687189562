import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { FormFooter } from '@/components/FormFooter';
import { Fill, Row } from '@/components/Layout';
import type { RoundValidation } from '@/domain/roundDraft';
import { formatPlayingHandicap } from '@/format/scores';

function describeBlocker(errors: RoundValidation['errors']): string | null {
  if (errors.handicap) return 'Needs your index. New to golf? Use 54.';
  if (errors.courseRating) return 'Check the course rating';
  if (errors.slopeRating) return 'Check the slope';
  return errors.teammates ? 'Check your teammates’ details' : null;
}

interface NewRoundFooterProps {
  playingHandicap: number | null;
  errors: RoundValidation['errors'];
  onStart: () => void;
}

export function NewRoundFooter({
  playingHandicap,
  errors,
  onStart,
}: NewRoundFooterProps): ReactNode {
  const blocker = describeBlocker(errors);
  const handicapText = formatPlayingHandicap(playingHandicap);
  return (
    <FormFooter
      label="Start round"
      trailingIcon="arrow-right"
      disabled={blocker !== null}
      onPress={onStart}
    >
      {blocker === null ? (
        <Row accessible role="group" aria-label={`Playing handicap: ${handicapText}`} gap={12}>
          <AppText variant="total" color="primary">
            {handicapText}
          </AppText>
          <Fill>
            <AppText variant="caption">{'Playing\nhandicap'}</AppText>
          </Fill>
        </Row>
      ) : (
        <AppText variant="caption">{blocker}</AppText>
      )}
    </FormFooter>
  );
}
