import { buildHole, buildLoggedHole, buildStroke, PUTT, repeatValue } from '@test/builders';

import {
  adjustQuickStrokes,
  adjustTeammateStrokes,
  calculatePickUpStrokes,
  findHoleViolation,
  listScorePadCounts,
  upsertStroke,
} from './holeEdits';

describe('counters', () => {
  it('counts from 1 on an unscored hole', () => {
    expect(adjustQuickStrokes(buildHole(), 1).quickStrokes).toBe(1);
  });

  it('makes the hole unscored below 1', () => {
    expect(adjustQuickStrokes(buildHole({ quickStrokes: 1 }), -1).quickStrokes).toBeNull();
  });

  it('clears only the adjusted teammate below 1', () => {
    const hole = buildHole({ teammateStrokes: { anna: 1, theo: 6 } });

    expect(adjustTeammateStrokes(hole, 'anna', -1).teammateStrokes).toEqual({ theo: 6 });
  });
});

describe('upsertStroke', () => {
  it('clears the quick count', () => {
    expect(upsertStroke(buildHole({ quickStrokes: 6 }), buildStroke()).quickStrokes).toBeNull();
  });

  it('replaces a stroke with the same id in place', () => {
    const [first, second] = [buildStroke(), buildStroke()];
    const edited = { ...first, note: 'Thin' };

    expect(upsertStroke(buildHole({ strokes: [first, second] }), edited, 0).strokes).toEqual([
      edited,
      second,
    ]);
  });
});

describe('findHoleViolation', () => {
  it('allows 15 strokes', () => {
    expect(findHoleViolation(buildLoggedHole(repeatValue(PUTT, 15)), 'in_progress')).toBeNull();
  });

  it.each([
    ['a quick count', buildHole({ quickStrokes: 16 })],
    ['a penalty', buildLoggedHole([{ penalty: true }, ...repeatValue(PUTT, 14)])],
    ['a teammate', buildHole({ teammateStrokes: { anna: 16 } })],
  ])('refuses %s that passes 15', (_, hole) => {
    expect(findHoleViolation(hole, 'in_progress')).toBe('strokeLimit');
  });

  it('refuses an unscored hole in a finished round', () => {
    expect(findHoleViolation(buildHole(), 'finished')).toBe('scoreRequired');
  });
});

it.each([
  [4, 1, 7],
  [3, -1, 4],
  [6, 9, 15],
])('a pick-up on a par %d that receives %d counts %d', (par, strokesReceived, expected) => {
  expect(calculatePickUpStrokes({ par, strokesReceived })).toBe(expected);
});

it.each([
  [6, [4, 5, 6, 7, 8, 9]],
  [2, [1, 2, 3, 4, 5, 6]],
  [14, [10, 11, 12, 13, 14, 15]],
])('lists the score pad for net par %d', (netPar, expected) => {
  expect(listScorePadCounts(netPar)).toEqual(expected);
});
