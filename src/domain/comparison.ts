import { getHole } from './round';
import {
  countHoleStrokes,
  getGolferScore,
  type HoleScore,
  sumGolferScores,
  sumScores,
} from './scoring';
import type { Course, Round } from './types';

/** Rounds are comparable when they are finished and share a course and a hole count. */
export interface CourseLayout {
  courseId: string;
  holeCount: number;
}

/** The lowest gross on a layout, and the newest of equals. */
export interface BestRound {
  roundId: string;
  gross: number;
  /** The gross of the next best round, or null if the layout has only one finished round. */
  runnerUpGross: number | null;
}

export type RoundAchievement = 'first' | 'best' | 'tiedBest' | 'none';

export function getCourseLayout(course: Course): CourseLayout {
  return { courseId: course.id, holeCount: course.holes.length };
}

export function getRoundLayout(round: Round): CourseLayout {
  return { courseId: round.courseId, holeCount: round.holes.length };
}

/**
 * Returns the scores of `comparisonRound` on the holes that the golfer has scored in `round`, or on
 * the current hole if there is none yet. All other holes are unscored.
 */
export function listComparisonScores(round: Round, comparisonRound: Round): HoleScore[] {
  const hasScore = sumGolferScores(round.holes) !== null;
  return round.holes.map((hole) => {
    const score = getGolferScore(getHole(comparisonRound, hole.number));
    const isCovered = hasScore
      ? countHoleStrokes(hole) !== null
      : hole.number === round.currentHole;
    return isCovered ? score : { ...score, strokeCount: null };
  });
}

/** Returns the golfer's gross lead over the same holes (negative if behind), or null with no score. */
export function calculateStrokesAhead(round: Round, comparisonRound: Round): number | null {
  const totals = sumGolferScores(round.holes);
  const comparisonTotals = sumScores(listComparisonScores(round, comparisonRound));
  return totals && comparisonTotals ? comparisonTotals.gross - totals.gross : null;
}

/** Classifies a finished `round`, given the best of all finished rounds on its layout. */
export function classifyAchievement(round: Round, bestRound: BestRound): RoundAchievement {
  if (bestRound.runnerUpGross === null) {
    return 'first';
  }
  if (sumGolferScores(round.holes)?.gross !== bestRound.gross) {
    return 'none';
  }
  return bestRound.runnerUpGross === bestRound.gross ? 'tiedBest' : 'best';
}
