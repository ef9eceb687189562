import { createRange } from './collections';
import { countHoleStrokes, type HoleScore, isLogged } from './scoring';
import type { RoundHole, RoundStatus, Stroke } from './types';

export const MAX_HOLE_STROKES = 15;
const SCORE_PAD_KEY_COUNT = 6;

export type HoleEdit = (hole: RoundHole) => RoundHole;
export type HoleViolation = 'strokeLimit' | 'scoreRequired';

/** Returns the rule that `hole` breaks in a round with `status`, or null if it may be stored. */
export function findHoleViolation(hole: RoundHole, status: RoundStatus): HoleViolation | null {
  const strokeCount = countHoleStrokes(hole);
  if (Math.max(strokeCount ?? 0, ...Object.values(hole.teammateStrokes)) > MAX_HOLE_STROKES) {
    return 'strokeLimit';
  }
  return strokeCount === null && status === 'finished' ? 'scoreRequired' : null;
}

/** Sets the quick count; a `strokeCount` below 1 clears it. A logged hole has no quick count. */
export function setQuickStrokes(hole: RoundHole, strokeCount: number): RoundHole {
  if (isLogged(hole)) {
    return hole;
  }
  return { ...hole, quickStrokes: strokeCount < 1 ? null : strokeCount };
}

export function adjustQuickStrokes(hole: RoundHole, delta: number): RoundHole {
  return setQuickStrokes(hole, (hole.quickStrokes ?? 0) + delta);
}

/** Sets a teammate's count; a `strokeCount` below 1 clears it. */
export function setTeammateStrokes(
  hole: RoundHole,
  teammateId: string,
  strokeCount: number,
): RoundHole {
  const entries = Object.entries({ ...hole.teammateStrokes, [teammateId]: strokeCount });
  return {
    ...hole,
    teammateStrokes: Object.fromEntries(entries.filter(([, count]) => count >= 1)),
  };
}

export function adjustTeammateStrokes(
  hole: RoundHole,
  teammateId: string,
  delta: number,
): RoundHole {
  return setTeammateStrokes(hole, teammateId, (hole.teammateStrokes[teammateId] ?? 0) + delta);
}

/**
 * Puts `stroke` at `index`, replacing any record with the same id, so a repeated call changes
 * nothing. Stroke records replace the quick count.
 */
export function upsertStroke(
  hole: RoundHole,
  stroke: Stroke,
  index = hole.strokes.length,
): RoundHole {
  const others = hole.strokes.filter((other) => other.id !== stroke.id);
  const strokes = [...others.slice(0, index), stroke, ...others.slice(index)];
  return { ...hole, quickStrokes: null, strokes };
}

export function removeStroke(hole: RoundHole, strokeId: string): RoundHole {
  return { ...hole, strokes: hole.strokes.filter((stroke) => stroke.id !== strokeId) };
}

type HoleAllowance = Pick<HoleScore, 'par' | 'strokesReceived'>;

export function calculateNetPar({ par, strokesReceived }: HoleAllowance): number {
  return par + strokesReceived;
}

/** Returns the count entered for a picked-up ball: net double bogey, which earns 0 points. */
export function calculatePickUpStrokes(hole: HoleAllowance): number {
  return Math.min(MAX_HOLE_STROKES, calculateNetPar(hole) + 2);
}

/** Returns six consecutive counts from two under `netPar`, shifted to stay within 1..15. */
export function listScorePadCounts(netPar: number): number[] {
  const maxStart = MAX_HOLE_STROKES - SCORE_PAD_KEY_COUNT + 1;
  return createRange(Math.min(maxStart, Math.max(1, netPar - 2)), SCORE_PAD_KEY_COUNT);
}
