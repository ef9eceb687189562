import { countWhere, findMode, sumBy } from '../collections';
import { countPenalties, countSwings } from '../scoring';
import { isPenaltyLocation } from '../strokeSuggestion';
import type { Club, RoundHole } from '../types';
import { scaleToEighteenHoles } from './averages';

export const MIN_LOGGED_HOLES_FOR_ADVICE = 18;

const LOSS_CATEGORIES = ['putts', 'penalties', 'chips', 'bunkerShots'] as const;
export type LossCategory = (typeof LOSS_CATEGORIES)[number];

export interface StrokeLoss {
  category: LossCategory;
  strokesPerEighteenHoles: number;
  strokeCount: number;
  /** Holes on which at least one stroke was lost. */
  affectedHoleCount: number;
  /** Holes with at least one stroke of the category. */
  attemptedHoleCount: number;
}

interface LossRule {
  countStrokes: (hole: RoundHole) => number;
  /** Strokes of the category that a hole can have without a loss. */
  allowance: number;
}

const LOSS_RULES: Record<LossCategory, LossRule> = {
  putts: { countStrokes: (hole) => countSwings(hole, 'putt'), allowance: 2 },
  penalties: { countStrokes: countPenalties, allowance: 0 },
  chips: { countStrokes: (hole) => countSwings(hole, 'chip', 'pitch'), allowance: 1 },
  bunkerShots: { countStrokes: (hole) => countSwings(hole, 'bunker'), allowance: 1 },
};

/** Returns the loss in each category, largest first, or an empty list without `loggedHoles`. */
export function listStrokeLosses(loggedHoles: readonly RoundHole[]): StrokeLoss[] {
  if (loggedHoles.length === 0) {
    return [];
  }
  return LOSS_CATEGORIES.map((category) => {
    const { countStrokes, allowance } = LOSS_RULES[category];
    const counts = loggedHoles.map(countStrokes);
    const strokeCount = sumBy(counts, (count) => Math.max(0, count - allowance));
    return {
      category,
      strokeCount,
      strokesPerEighteenHoles: scaleToEighteenHoles(strokeCount, loggedHoles.length),
      affectedHoleCount: countWhere(counts, (count) => count > allowance),
      attemptedHoleCount: countWhere(counts, (count) => count > 0),
    };
  }).sort((left, right) => right.strokeCount - left.strokeCount);
}

export interface PenaltyClub {
  club: Club;
  penaltyCount: number;
}

/**
 * Returns the club behind the most penalties, if one leads with at least two. A penalty recorded on
 * a stroke from water or out of bounds belongs to the stroke before it.
 */
export function findPenaltyClub(loggedHoles: readonly RoundHole[]): PenaltyClub | null {
  const clubs = loggedHoles.flatMap(({ strokes }) =>
    strokes.flatMap((stroke, index) => {
      const causingStroke = isPenaltyLocation(stroke.location) ? strokes[index - 1] : stroke;
      return stroke.penalty && causingStroke ? [causingStroke.club] : [];
    }),
  );
  const mode = findMode(clubs);
  return mode && mode.count >= 2 ? { club: mode.value, penaltyCount: mode.count } : null;
}
