import { findMode } from '../collections';
import { type Club, CLUBS, type Direction, type RoundHole } from '../types';

const MIN_STROKES_PER_CLUB = 10;

export interface ClubAccuracy {
  club: Club;
  strokeCount: number;
  straightShare: number;
  /** Null if the club never misses, or if its most frequent misses are tied. */
  usualMiss: Direction | null;
}

/** Returns each club with enough strokes, except the putter, longest first. */
export function listClubAccuracies(holes: readonly RoundHole[]): ClubAccuracy[] {
  const strokes = holes.flatMap((hole) => hole.strokes);
  return CLUBS.flatMap((club) => {
    const directions = strokes
      .filter((stroke) => stroke.club === club)
      .map((stroke) => stroke.direction);
    if (club === 'putter' || directions.length < MIN_STROKES_PER_CLUB) {
      return [];
    }
    const misses = directions.filter((direction) => direction !== 'straight');
    return {
      club,
      strokeCount: directions.length,
      straightShare: (directions.length - misses.length) / directions.length,
      usualMiss: findMode(misses)?.value ?? null,
    };
  });
}
