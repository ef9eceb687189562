import { type RatingCorrection, suggestRatingCorrection } from '@/domain/course';
import { describeRatingCorrection } from '@/format/rounds';

import { useDialog } from './useDialog';

interface RatingConfirmation {
  ratingCorrection: RatingCorrection | null;
  /** Calls `onConfirm` with the rating to use, after asking if the typed one is implausible. */
  confirmRating: (onConfirm: (ratingText: string) => void) => void;
}

export function useRatingConfirmation(
  ratingText: string,
  holes: readonly { par: number }[],
): RatingConfirmation {
  const showDialog = useDialog();
  const ratingCorrection = suggestRatingCorrection(ratingText, holes);

  function confirmRating(onConfirm: (ratingText: string) => void): void {
    if (!ratingCorrection) {
      onConfirm(ratingText);
      return;
    }
    const suggestedText = ratingCorrection.suggestedRating.toFixed(1);
    showDialog({
      icon: 'alert-outline',
      title: 'Check the course rating',
      message: describeRatingCorrection(ratingCorrection),
      actions: [
        { label: `Use ${suggestedText}`, onPress: () => onConfirm(suggestedText) },
        {
          label: `Keep ${ratingCorrection.enteredRating.toFixed(1)}`,
          tone: 'tonal',
          onPress: () => onConfirm(ratingText),
        },
      ],
    });
  }

  return { ratingCorrection, confirmRating };
}
