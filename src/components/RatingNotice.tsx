import type { ReactNode } from 'react';

import type { RatingCorrection } from '@/domain/course';
import type { DialogOptions } from '@/hooks/useDialog';

import { Notice } from './Notice';

function describeCorrection({
  enteredRating,
  suggestedRating,
  holeCount,
}: RatingCorrection): string {
  const otherLength = holeCount === 9 ? 'an 18-hole' : 'a 9-hole';
  return (
    `${enteredRating.toFixed(1)} looks like ${otherLength} rating, which gives a wrong handicap. ` +
    `For ${holeCount} holes it would be ${suggestedRating.toFixed(1)}.`
  );
}

interface RatingNoticeProps {
  correction: RatingCorrection;
  onCorrect: (ratingText: string) => void;
}

export function RatingNotice({ correction, onCorrect }: RatingNoticeProps): ReactNode {
  const ratingText = correction.suggestedRating.toFixed(1);
  return (
    <Notice
      message={describeCorrection(correction)}
      actionLabel={`Use ${ratingText}`}
      onPress={() => onCorrect(ratingText)}
    />
  );
}

/** Builds the confirmation for submitting an implausible rating. `onSubmit` gets the chosen one. */
export function buildRatingDialog(
  correction: RatingCorrection,
  onSubmit: (ratingText: string) => void,
): DialogOptions {
  const enteredText = correction.enteredRating.toFixed(1);
  const suggestedText = correction.suggestedRating.toFixed(1);
  return {
    icon: 'alert-outline',
    title: 'Check the course rating',
    message: describeCorrection(correction),
    actions: [
      { label: `Use ${suggestedText}`, onPress: () => onSubmit(suggestedText) },
      { label: `Keep ${enteredText}`, tone: 'tonal', onPress: () => onSubmit(enteredText) },
    ],
  };
}
