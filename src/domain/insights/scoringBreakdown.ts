import { countWhere, sumBy } from '../collections';
import { PARS, sumPar } from '../course';
import {
  categorizeScore,
  getGolferScore,
  isScored,
  type ScoreCategory,
  type ScoredHole,
  sumGolferScores,
} from '../scoring';
import type { Round } from '../types';
import { scaleToEighteenHoles } from './averages';

/** The points of an 18-hole round played exactly to handicap. */
export const HANDICAP_POINTS = 36;

const TREND_ROUND_COUNT = 10;
const COSTLIEST_HOLE_COUNT = 3;

export interface RoundPoints extends Pick<Round, 'id' | 'startedAt' | 'courseName'> {
  pointsPerEighteenHoles: number;
  isNineHoles: boolean;
}

export interface ParAverage {
  par: number;
  averageStrokeCount: number;
}

export type ScoreShares = Record<'birdieOrBetter' | 'par' | 'bogey' | 'doubleOrWorse', number>;

export interface HoleAverage {
  number: number;
  par: number;
  bestStrokeCount: number;
  averageStrokeCount: number;
  averageToPar: number;
  isCostliest: boolean;
}

export interface CourseHoleAverages {
  roundCount: number;
  holes: HoleAverage[];
}

export function listScoredHoles(rounds: readonly Round[]): ScoredHole[] {
  return rounds.flatMap((round) => round.holes.map(getGolferScore)).filter(isScored);
}

function sumStrokes(scores: readonly ScoredHole[]): number {
  return sumBy(scores, (score) => score.strokeCount);
}

/** Takes `rounds` newest first and returns the latest ten, oldest first. */
export function listRoundPoints(rounds: readonly Round[]): RoundPoints[] {
  return rounds
    .slice(0, TREND_ROUND_COUNT)
    .reverse()
    .map(({ id, startedAt, courseName, holes }) => ({
      id,
      startedAt,
      courseName,
      pointsPerEighteenHoles: scaleToEighteenHoles(
        sumGolferScores(holes)?.points ?? 0,
        holes.length,
      ),
      isNineHoles: holes.length === 9,
    }));
}

/** Omits a par that was not played. */
export function listParAverages(scores: readonly ScoredHole[]): ParAverage[] {
  return PARS.flatMap((par) => {
    const parScores = scores.filter((score) => score.par === par);
    return parScores.length === 0
      ? []
      : [{ par, averageStrokeCount: sumStrokes(parScores) / parScores.length }];
  });
}

/** `scores` must not be empty. */
export function calculateScoreShares(scores: readonly ScoredHole[]): ScoreShares {
  function calculateShare(...categories: ScoreCategory[]): number {
    return (
      countWhere(scores, ({ strokeCount, par }) =>
        categories.includes(categorizeScore(strokeCount, par)),
      ) / scores.length
    );
  }
  return {
    birdieOrBetter: calculateShare('eagleOrBetter', 'birdie'),
    par: calculateShare('par'),
    bogey: calculateShare('bogey'),
    doubleOrWorse: calculateShare('doubleOrWorse'),
  };
}

/**
 * Averages each hole over the `rounds` of one course that have the hole count of `latestRound`.
 * The costliest holes are the three furthest over par.
 */
export function calculateHoleAverages(
  rounds: readonly Round[],
  latestRound: Round,
): CourseHoleAverages {
  const comparableRounds = rounds.filter(
    (round) => round.holes.length === latestRound.holes.length,
  );
  const scores = listScoredHoles(comparableRounds);
  const holes = latestRound.holes.map(({ number, par }) => {
    const holeScores = scores.filter((score) => score.number === number);
    return {
      number,
      par,
      bestStrokeCount: Math.min(...holeScores.map((score) => score.strokeCount)),
      averageStrokeCount: sumStrokes(holeScores) / holeScores.length,
      averageToPar: (sumStrokes(holeScores) - sumPar(holeScores)) / holeScores.length,
    };
  });
  const costliestHoles = holes
    .filter((hole) => hole.averageToPar > 0)
    .sort((left, right) => right.averageToPar - left.averageToPar)
    .slice(0, COSTLIEST_HOLE_COUNT);
  return {
    roundCount: comparableRounds.length,
    holes: holes.map((hole) => ({ ...hole, isCostliest: costliestHoles.includes(hole) })),
  };
}
