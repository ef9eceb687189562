import { APPROACH, buildHole, buildLoggedHole, CHIP, DRIVE, PUTT } from '@test/builders';

import { calculateStrokeStatistics } from './strokeStatistics';

it.each([
  ['a second stroke from the fairway', 1, [DRIVE, APPROACH]],
  ['a second stroke from the fringe', 1, [DRIVE, CHIP]],
  ['a second stroke from the green', 1, [DRIVE, PUTT]],
  ['a second stroke from the rough', 0, [DRIVE, { location: 'rough' as const }]],
  ['a penalty on the first stroke', 0, [{ ...DRIVE, penalty: true }, APPROACH]],
  ['a penalty on the second stroke', 0, [DRIVE, { ...APPROACH, penalty: true }]],
])('counts %s as %d fairways hit', (_, expected, strokes) => {
  expect(calculateStrokeStatistics([buildLoggedHole(strokes)])?.fairwayHitCount).toBe(expected);
});

it('counts no fairway on a par 3', () => {
  expect(calculateStrokeStatistics([buildLoggedHole([DRIVE, PUTT], { par: 3 })])).toMatchObject({
    fairwayCount: 0,
    fairwayHitCount: 0,
  });
});

it.each([
  ['the green in two', 1, [DRIVE, APPROACH, PUTT, PUTT]],
  ['the green in three', 0, [DRIVE, APPROACH, CHIP, PUTT]],
  ['the green in two plus a penalty', 0, [{ ...DRIVE, penalty: true }, APPROACH, PUTT]],
  ['a holed second stroke', 1, [DRIVE, APPROACH]],
  ['a holed third stroke', 0, [DRIVE, APPROACH, CHIP]],
])('counts %s on a par 4 as %d greens in regulation', (_, expected, strokes) => {
  expect(calculateStrokeStatistics([buildLoggedHole(strokes)])?.greenHitCount).toBe(expected);
});

it('has no statistics for quick counts', () => {
  expect(calculateStrokeStatistics([buildHole({ quickStrokes: 2 })])).toBeNull();
});
