import { calculateInsights } from '@/domain/insights/insights';
import type { StrokeDetails } from '@/domain/types';
import {
  APPROACH,
  buildFinishedRound,
  BUNKER_SHOT,
  CHIP,
  DRIVE,
  PUTT,
  repeatValue,
} from '@test/builders';

import { describeAdvice } from './advice';

type HoleStrokes = Partial<StrokeDetails>[];

/** Pads `holes` to `loggedHoleCount` with holes that lose no stroke. */
function buildAdvice(holes: HoleStrokes[], loggedHoleCount = 18) {
  const scores = [
    ...holes,
    ...repeatValue([DRIVE, APPROACH, PUTT, PUTT], loggedHoleCount - holes.length),
  ];
  const insights = calculateInsights([buildFinishedRound({ scores })]);
  return insights && describeAdvice(insights);
}

it.each<[string, string, HoleStrokes[]]>([
  [
    'Three-putts cost you 3.0 strokes a round',
    'You took three or more putts on 3 of 18 holes.',
    repeatValue([DRIVE, PUTT, PUTT, PUTT], 3),
  ],
  [
    'Penalties cost you 2.0 strokes a round',
    '2 of your 2 penalties came with the driver.',
    [
      [{ ...DRIVE, penalty: true }, PUTT],
      [DRIVE, { location: 'water', penalty: true }, PUTT],
    ],
  ],
  [
    'Second chips cost you 2.0 strokes a round',
    'You needed another on 2 of the 3 holes where you chipped or pitched.',
    [[CHIP, CHIP], [CHIP, CHIP], [CHIP]],
  ],
  [
    'Second bunker shots cost you 2.0 strokes a round',
    'You needed another on 2 of the 2 holes where you were in sand.',
    repeatValue([BUNKER_SHOT, BUNKER_SHOT], 2),
  ],
])('says "%s" with a supporting fact', (headline, fact, holes) => {
  expect(buildAdvice(holes)).toEqual({ headline, detail: expect.stringContaining(fact) });
});

it('gives no supporting fact when no club stands out', () => {
  const holes = [[{ ...DRIVE, penalty: true }], [{ ...APPROACH, penalty: true }]];

  expect(buildAdvice(holes)?.detail).toBe('Take a safer club or line near trouble.');
});

it('gives no advice from 17 logged holes', () => {
  expect(buildAdvice([[CHIP, CHIP]], 17)?.headline).toBe('Log 1 more hole to see what to practise');
});

it('names no weakness when no stroke is lost', () => {
  expect(buildAdvice([])?.headline).toBe('You are giving nothing away');
});
