import { createRound, type RoundSetup } from '@/domain/round';
import type { IdGenerator, Round, RoundHole, TeammateDetails } from '@/domain/types';

import type { Random } from './random';
import { simulateHole } from './simulateHole';

const ROUND_DURATION_MS = 4 * 60 * 60 * 1000;
const STROKE_NOTES = [
  'Caught it heavy',
  'Into the wind',
  'Rushed it',
  'Ball below my feet',
  'Best strike of the day',
];
const ROUND_NOTES = [
  '',
  'Slower takeaway worked all day. Still leaving long putts short.',
  'Driver went right whenever I tried to hit it hard.',
  'Greens were quick. Take one more club into the wind.',
];

export const SAMPLE_TEAMMATES: readonly TeammateDetails[] = [
  { name: 'Anna', handicapIndex: 12.4 },
  { name: 'Theo', handicapIndex: null },
  { name: 'Priya', handicapIndex: 21.7 },
];

type SimulationSetup = Pick<
  RoundSetup,
  'course' | 'handicapIndex' | 'teammates' | 'compareRoundId'
>;

/** Returns a finished round with every stroke logged and every teammate scored. */
export function simulateRound(
  setup: SimulationSetup,
  startDate: Date,
  random: Random,
  createId: IdGenerator,
): Round {
  const round = createRound(
    {
      ...setup,
      courseRating: setup.course.courseRating,
      slopeRating: setup.course.slopeRating,
      weather: random.drawItem([
        'sunny',
        'sunny',
        'sunny',
        'cloudy',
        'cloudy',
        'windy',
        'windy',
        'rain',
      ]),
      mood: random.drawItem(['great', 'good', 'good', 'neutral', 'neutral', 'poor']),
    },
    startDate.toISOString(),
    createId,
  );

  function scoreHole(hole: RoundHole): RoundHole {
    const strokes = simulateHole(hole, random).map((stroke) => ({
      ...stroke,
      id: createId(),
      note:
        stroke.swingType === 'full' && random.drawBoolean(0.05)
          ? random.drawItem(STROKE_NOTES)
          : '',
    }));
    const teammateEntries = round.teammates.map(({ id }) => [
      id,
      hole.par + random.drawItem([0, 0, 1, 1, 1, 1, 2, 3]),
    ]);
    return { ...hole, strokes, teammateStrokes: Object.fromEntries(teammateEntries) };
  }

  return {
    ...round,
    status: 'finished',
    finishedAt: new Date(startDate.getTime() + ROUND_DURATION_MS).toISOString(),
    note: random.drawItem(ROUND_NOTES),
    holes: round.holes.map(scoreHole),
  };
}

/** Returns `round` as it stood when paused on the tee of `holeNumber`. */
export function pauseOnHole(round: Round, holeNumber: number): Round {
  const holes = round.holes.map((hole) =>
    hole.number < holeNumber
      ? hole
      : { ...hole, quickStrokes: null, strokes: [], teammateStrokes: {} },
  );
  return { ...round, holes, status: 'paused', finishedAt: null, currentHole: holeNumber, note: '' };
}
