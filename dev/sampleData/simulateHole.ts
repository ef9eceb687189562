import { DEFAULT_PUTT } from '@/domain/strokeSuggestion';
import type {
  BallLocation,
  Club,
  CourseHole,
  Direction,
  StrokeDetails,
  SwingType,
} from '@/domain/types';

import type { Random } from './random';

// A model of a bogey golfer who slices the driver and leaves approaches short. It shares no logic
// with the app's stroke suggestions, so it can be used to count the taps that they save.

const APPROACH_CLUBS: readonly Club[] = [
  'hybrid',
  'iron5',
  'iron6',
  'iron7',
  'iron8',
  'iron9',
  'pitching_wedge',
];

function createStroke(
  location: BallLocation,
  club: Club,
  swingType: SwingType,
  direction: Direction,
): StrokeDetails {
  return { location, club, swingType, direction, penalty: location === 'water', note: '' };
}

/** Returns the tee shot and any lay-up, and where they leave the ball. */
function simulateLongGame(
  par: number,
  random: Random,
): { strokes: StrokeDetails[]; location: BallLocation } {
  const strokes: StrokeDetails[] = [];
  let location: BallLocation = 'tee';
  while (strokes.length < par - 3) {
    const club =
      location === 'tee'
        ? random.drawItem(['driver', 'driver', 'driver', 'driver', 'wood3'])
        : random.drawItem(['wood5', 'hybrid']);
    const direction = random.drawItem([
      'straight',
      'straight',
      'straight',
      'right',
      'right',
      'left',
    ]);
    strokes.push(createStroke(location, club, 'full', direction));
    location =
      direction === 'straight'
        ? 'fairway'
        : random.drawItem(['rough', 'rough', 'rough', 'rough', 'rough', 'water']);
  }
  if (location === 'rough' && random.drawBoolean(0.55)) {
    return {
      strokes: [...strokes, createStroke('rough', 'iron6', 'punch', 'straight')],
      location: 'fairway',
    };
  }
  return { strokes, location };
}

function simulateShortGame(random: Random): StrokeDetails[] {
  const stroke = random.drawItem([
    createStroke('fringe', 'sand_wedge', 'chip', 'straight'),
    createStroke('fringe', 'sand_wedge', 'chip', 'straight'),
    createStroke('fringe', 'sand_wedge', 'chip', 'long'),
    createStroke('rough', 'gap_wedge', 'pitch', 'straight'),
    createStroke('rough', 'gap_wedge', 'pitch', 'long'),
    createStroke('bunker', 'sand_wedge', 'bunker', 'straight'),
  ]);
  return random.drawBoolean(0.17) ? [{ ...stroke, direction: 'short' }, stroke] : [stroke];
}

function simulatePutts(puttCount: number, random: Random): StrokeDetails[] {
  const missedPutts = Array.from({ length: puttCount - 1 }, () => ({
    ...DEFAULT_PUTT,
    direction: random.drawItem(['straight', 'straight', 'short', 'long']),
  }));
  return [...missedPutts, DEFAULT_PUTT];
}

export function simulateHole({ par, strokeIndex }: CourseHole, random: Random): StrokeDetails[] {
  const { strokes, location } = simulateLongGame(par, random);
  // A harder hole needs a longer approach club, give or take one.
  const club =
    APPROACH_CLUBS[Math.ceil(strokeIndex / 4) + random.drawItem([-1, 0, 0, 1])] ?? 'iron7';
  if (random.drawBoolean(0.26)) {
    return [
      ...strokes,
      createStroke(location, club, 'full', 'straight'),
      ...simulatePutts(random.drawItem([1, 2, 2, 2, 2, 2, 2, 3, 3, 3]), random),
    ];
  }
  return [
    ...strokes,
    createStroke(
      location,
      club,
      'full',
      random.drawItem(['short', 'short', 'short', 'right', 'right', 'left', 'long']),
    ),
    ...simulateShortGame(random),
    ...simulatePutts(random.drawItem([1, 2, 2, 2, 2, 2, 3]), random),
  ];
}
