import { countWhere, sumBy } from './collections';
import { countHoleStrokes, countPenalties, countPutts, isLogged } from './scoring';
import type { BallLocation, RoundHole } from './types';

const FAIRWAY_HIT_LOCATIONS: readonly BallLocation[] = ['fairway', 'fringe', 'green'];

export interface StrokeStatistics {
  loggedHoleCount: number;
  /** Logged holes of par 4 or more. */
  fairwayCount: number;
  fairwayHitCount: number;
  greenHitCount: number;
  puttCount: number;
  penaltyCount: number;
}

function isFairwayHit({ strokes: [first, second] }: RoundHole): boolean {
  if (!first || !second || first.penalty || second.penalty) {
    return false;
  }
  return FAIRWAY_HIT_LOCATIONS.includes(second.location);
}

function isGreenInRegulation(hole: RoundHole): boolean {
  const firstGreenIndex = hole.strokes.findIndex((stroke) => stroke.location === 'green');
  const strokes = firstGreenIndex === -1 ? hole.strokes : hole.strokes.slice(0, firstGreenIndex);
  return (countHoleStrokes({ ...hole, strokes }) ?? 0) <= hole.par - 2;
}

/** Counts over the holes with stroke records. Returns null if there is none. */
export function calculateStrokeStatistics(holes: readonly RoundHole[]): StrokeStatistics | null {
  const loggedHoles = holes.filter(isLogged);
  if (loggedHoles.length === 0) {
    return null;
  }
  const fairwayHoles = loggedHoles.filter((hole) => hole.par >= 4);
  return {
    loggedHoleCount: loggedHoles.length,
    fairwayCount: fairwayHoles.length,
    fairwayHitCount: countWhere(fairwayHoles, isFairwayHit),
    greenHitCount: countWhere(loggedHoles, isGreenInRegulation),
    puttCount: sumBy(loggedHoles, (hole) => countPutts(hole) ?? 0),
    penaltyCount: sumBy(loggedHoles, countPenalties),
  };
}
