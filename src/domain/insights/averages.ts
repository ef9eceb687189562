import { sumGolferScores } from '../scoring';
import { calculateStrokeStatistics } from '../strokeStatistics';
import type { Round } from '../types';

export const MIN_ROUNDS_PER_CONDITION = 3;

/** All values are per 18 holes. */
export interface RoundAverages {
  roundCount: number;
  gross: number;
  points: number;
  /** From logged holes only; null if there is none. */
  putts: number | null;
}

export interface ConditionAverage<Value> extends RoundAverages {
  value: Value;
}

/** Converts a `total` over `holeCount` holes, so that 9-hole and 18-hole rounds can be combined. */
export function scaleToEighteenHoles(total: number, holeCount: number): number {
  return (total * 18) / holeCount;
}

export function calculateRoundAverages(rounds: readonly Round[]): RoundAverages | null {
  const holes = rounds.flatMap((round) => round.holes);
  const totals = sumGolferScores(holes);
  if (!totals) {
    return null;
  }
  const statistics = calculateStrokeStatistics(holes);
  return {
    roundCount: rounds.length,
    gross: scaleToEighteenHoles(totals.gross, totals.scoredHoleCount),
    points: scaleToEighteenHoles(totals.points, totals.scoredHoleCount),
    putts: statistics && scaleToEighteenHoles(statistics.puttCount, statistics.loggedHoleCount),
  };
}

/** Returns the averages for each weather or mood with enough rounds, most points first. */
export function listConditionAverages<Field extends 'weather' | 'mood'>(
  rounds: readonly Round[],
  field: Field,
): ConditionAverage<Round[Field]>[] {
  return [...new Set(rounds.map((round) => round[field]))]
    .flatMap((value) => {
      const averages = calculateRoundAverages(rounds.filter((round) => round[field] === value));
      return averages && averages.roundCount >= MIN_ROUNDS_PER_CONDITION
        ? [{ ...averages, value }]
        : [];
    })
    .sort((left, right) => right.points - left.points);
}
