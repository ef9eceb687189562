import type { Insights } from '@/domain/insights/insights';
import {
  type LossCategory,
  MIN_LOGGED_HOLES_FOR_ADVICE,
  type StrokeLoss,
} from '@/domain/insights/strokeLosses';

import { CLUB_LABELS } from './labels';
import { formatAverage } from './scores';
import { formatCount } from './text';

const ADVICE_TEXTS: Record<LossCategory, { subject: string; tip: string }> = {
  putts: { subject: 'Three-putts', tip: 'Practise long putts.' },
  penalties: { subject: 'Penalties', tip: 'Take a safer club or line near trouble.' },
  chips: { subject: 'Second chips', tip: 'Practise getting the first one on the green.' },
  bunkerShots: { subject: 'Second bunker shots', tip: 'Practise getting out first time.' },
};

interface Advice {
  headline: string;
  detail: string;
}

/** Returns null if the data shows no pattern, as when the loss comes from a single hole. */
function describeSupportingFact(
  loss: StrokeLoss,
  { loggedHoleCount, penaltyClub }: Insights,
): string | null {
  const { category, strokeCount, affectedHoleCount, attemptedHoleCount } = loss;
  if (affectedHoleCount < 2) {
    return null;
  }
  switch (category) {
    case 'putts':
      return `You took three or more putts on ${affectedHoleCount} of ${loggedHoleCount} holes.`;
    case 'penalties':
      return (
        penaltyClub &&
        `${penaltyClub.penaltyCount} of your ${strokeCount} penalties came with the ${CLUB_LABELS[penaltyClub.club].toLowerCase()}.`
      );
    case 'chips':
      return `You needed another on ${affectedHoleCount} of the ${attemptedHoleCount} holes where you chipped or pitched.`;
    case 'bunkerShots':
      return `You needed another on ${affectedHoleCount} of the ${attemptedHoleCount} holes where you were in sand.`;
  }
}

export function describeAdvice(insights: Insights): Advice {
  const { priorityLoss, loggedHoleCount } = insights;
  if (loggedHoleCount === 0) {
    return {
      headline: 'Log your strokes to see where they go',
      detail: `Tap Add stroke as you play. After ${MIN_LOGGED_HOLES_FOR_ADVICE} holes you will see what putts, penalties, chips and sand cost you, and how each club misses.`,
    };
  }
  if (!priorityLoss) {
    return {
      headline: `Log ${formatCount(MIN_LOGGED_HOLES_FOR_ADVICE - loggedHoleCount, 'more hole')} to see what to practise`,
      detail: `Advice needs ${MIN_LOGGED_HOLES_FOR_ADVICE} holes logged stroke by stroke.`,
    };
  }
  if (priorityLoss.strokeCount === 0) {
    return {
      headline: 'You are giving nothing away',
      detail: 'No three-putts, penalties, second chips or second bunker shots.',
    };
  }
  const { subject, tip } = ADVICE_TEXTS[priorityLoss.category];
  const fact = describeSupportingFact(priorityLoss, insights);
  return {
    headline: `${subject} cost you ${formatAverage(priorityLoss.strokesPerEighteenHoles)} strokes a round`,
    detail: fact ? `${fact} ${tip}` : tip,
  };
}
