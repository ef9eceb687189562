import { isLogged } from '../scoring';
import { calculateStrokeStatistics } from '../strokeStatistics';
import type { Mood, Round, RoundHole, Weather } from '../types';
import { type ConditionAverage, listConditionAverages, scaleToEighteenHoles } from './averages';
import { type ClubAccuracy, listClubAccuracies } from './clubAccuracy';
import {
  calculateHoleAverages,
  calculateScoreShares,
  type CourseHoleAverages,
  listParAverages,
  listRoundPoints,
  listScoredHoles,
  type ParAverage,
  type RoundPoints,
  type ScoreShares,
} from './scoringBreakdown';
import {
  findPenaltyClub,
  listStrokeLosses,
  MIN_LOGGED_HOLES_FOR_ADVICE,
  type PenaltyClub,
  type StrokeLoss,
} from './strokeLosses';

export const INSIGHTS_ROUND_COUNT = 20;

export interface BallStriking {
  /** Null if no hole of par 4 or more is logged. */
  fairwayShare: number | null;
  greenShare: number;
  fairwaysPerEighteenHoles: number;
  greensPerEighteenHoles: number;
  puttsPerEighteenHoles: number;
}

export interface Insights {
  roundCount: number;
  holeCount: number;
  loggedHoleCount: number;
  strokeLosses: StrokeLoss[];
  /** The largest loss, which may be 0. Null with too few logged holes. */
  priorityLoss: StrokeLoss | null;
  penaltyClub: PenaltyClub | null;
  roundPoints: RoundPoints[];
  parAverages: ParAverage[];
  scoreShares: ScoreShares;
  ballStriking: BallStriking | null;
  clubAccuracies: ClubAccuracy[];
  weatherAverages: ConditionAverage<Weather>[];
  moodAverages: ConditionAverage<Mood>[];
  /** Null unless every round is on one course. */
  holeAverages: CourseHoleAverages | null;
}

function calculateBallStriking(holes: readonly RoundHole[]): BallStriking | null {
  const statistics = calculateStrokeStatistics(holes);
  if (!statistics) {
    return null;
  }
  const { loggedHoleCount, fairwayCount, fairwayHitCount, greenHitCount, puttCount } = statistics;
  return {
    fairwayShare: fairwayCount === 0 ? null : fairwayHitCount / fairwayCount,
    greenShare: greenHitCount / loggedHoleCount,
    fairwaysPerEighteenHoles: scaleToEighteenHoles(fairwayHitCount, loggedHoleCount),
    greensPerEighteenHoles: scaleToEighteenHoles(greenHitCount, loggedHoleCount),
    puttsPerEighteenHoles: scaleToEighteenHoles(puttCount, loggedHoleCount),
  };
}

/** Analyses the latest finished rounds in `history` (newest first). Returns null if there is none. */
export function calculateInsights(history: readonly Round[]): Insights | null {
  const rounds = history
    .filter((round) => round.status === 'finished')
    .slice(0, INSIGHTS_ROUND_COUNT);
  const [latestRound] = rounds;
  if (!latestRound) {
    return null;
  }
  const scores = listScoredHoles(rounds);
  const loggedHoles = rounds.flatMap((round) => round.holes).filter(isLogged);
  const strokeLosses = listStrokeLosses(loggedHoles);
  const isSingleCourse = rounds.every((round) => round.courseId === latestRound.courseId);

  return {
    roundCount: rounds.length,
    holeCount: scores.length,
    loggedHoleCount: loggedHoles.length,
    strokeLosses,
    priorityLoss:
      loggedHoles.length >= MIN_LOGGED_HOLES_FOR_ADVICE ? (strokeLosses[0] ?? null) : null,
    penaltyClub: findPenaltyClub(loggedHoles),
    roundPoints: listRoundPoints(rounds),
    parAverages: listParAverages(scores),
    scoreShares: calculateScoreShares(scores),
    ballStriking: calculateBallStriking(loggedHoles),
    clubAccuracies: listClubAccuracies(loggedHoles),
    weatherAverages: listConditionAverages(rounds, 'weather'),
    moodAverages: listConditionAverages(rounds, 'mood'),
    holeAverages: isSingleCourse ? calculateHoleAverages(rounds, latestRound) : null,
  };
}
