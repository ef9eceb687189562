const STANDARD_SLOPE = 113;

interface PlayingHandicapInput {
  handicapIndex: number;
  slopeRating: number;
  courseRating: number;
  par: number;
  holeCount: number;
}

/**
 * Returns round(handicapIndex × slopeRating / 113 + courseRating − par), with `handicapIndex`
 * halved for 9 holes. A half rounds up. The sum is one integer fraction, because floating point
 * puts some exact halves just below the half.
 */
export function calculatePlayingHandicap({
  handicapIndex,
  slopeRating,
  courseRating,
  par,
  holeCount,
}: PlayingHandicapInput): number {
  const indexTenths = Math.round(handicapIndex * 10);
  const ratingOverParTenths = Math.round(courseRating * 10) - par * 10;
  const slopeDivisor = holeCount === 9 ? STANDARD_SLOPE * 2 : STANDARD_SLOPE;
  const numerator = indexTenths * slopeRating + ratingOverParTenths * slopeDivisor;
  const denominator = slopeDivisor * 10;
  return Math.floor((numerator + denominator / 2) / denominator);
}

interface StrokesReceivedInput {
  playingHandicap: number;
  strokeIndex: number;
  holeCount: number;
}

/**
 * Returns the strokes received on one hole. Floored division also covers a negative
 * `playingHandicap`: −2 is −1 on every hole plus 1 on stroke indexes 1 to 16.
 */
export function calculateStrokesReceived({
  playingHandicap,
  strokeIndex,
  holeCount,
}: StrokesReceivedInput): number {
  const strokesOnEveryHole = Math.floor(playingHandicap / holeCount);
  const remainder = playingHandicap - strokesOnEveryHole * holeCount;
  return strokesOnEveryHole + (strokeIndex <= remainder ? 1 : 0);
}
