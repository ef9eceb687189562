import { countWhere, sumBy } from './collections';
import { parseNumber, type ParseResult } from './input';

export const PARS = [3, 4, 5, 6] as const;
export const HOLE_COUNTS = [9, 18] as const;

const MAX_NINE_HOLE_RATING_TO_PAR = 1.5;
const MIN_EIGHTEEN_HOLE_RATING_TO_PAR = 0.65;

export function sumPar(holes: readonly { par: number }[]): number {
  return sumBy(holes, (hole) => hole.par);
}

export function parseCourseRating(text: string): ParseResult<number> {
  return parseNumber(text, {
    label: 'Course rating',
    emptyMessage: 'Enter the course rating',
    min: 25,
    max: 85,
    decimalPlaces: 1,
  });
}

export function parseSlopeRating(text: string): ParseResult<number> {
  return parseNumber(text, {
    label: 'Slope',
    emptyMessage: 'Enter the slope rating',
    min: 55,
    max: 155,
    decimalPlaces: 0,
  });
}

/** Maps distinct stroke indexes to 1..n and keeps their order. */
export function renumberStrokeIndexes(strokeIndexes: readonly number[]): number[] {
  return strokeIndexes.map((strokeIndex) =>
    countWhere(strokeIndexes, (other) => other <= strokeIndex),
  );
}

export interface RatingCorrection {
  enteredRating: number;
  suggestedRating: number;
  holeCount: number;
}

/** Detects an 18-hole rating typed for 9 holes, or the reverse. Returns null if it is plausible. */
export function suggestRatingCorrection(
  ratingText: string,
  holes: readonly { par: number }[],
): RatingCorrection | null {
  const enteredRating = parseCourseRating(ratingText).value;
  if (enteredRating === undefined) {
    return null;
  }
  const holeCount = holes.length;
  const ratingTenths = Math.round(enteredRating * 10);
  const ratingToPar = ratingTenths / (sumPar(holes) * 10);
  if (holeCount === 9 && ratingToPar > MAX_NINE_HOLE_RATING_TO_PAR) {
    return { enteredRating, holeCount, suggestedRating: Math.round(ratingTenths / 2) / 10 };
  }
  if (holeCount === 18 && ratingToPar < MIN_EIGHTEEN_HOLE_RATING_TO_PAR) {
    return { enteredRating, holeCount, suggestedRating: (ratingTenths * 2) / 10 };
  }
  return null;
}
