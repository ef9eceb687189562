import {
  formatAverage,
  formatHandicapIndex,
  formatScoreName,
  formatStrokesAhead,
  formatToPar,
} from './scores';

it.each([
  [-2.4, '+2.4'],
  [18, '18.0'],
  [null, '–'],
])('formats handicap index %s as %s', (handicapIndex, expected) => {
  expect(formatHandicapIndex(handicapIndex)).toBe(expected);
});

it.each([
  [3, '3 ahead'],
  [-2, '2 behind'],
  [0, 'Level'],
])('formats a lead of %d as %s', (strokesAhead, expected) => {
  expect(formatStrokesAhead(strokesAhead)).toBe(expected);
});

it.each([
  [3, '+3'],
  [-2, '−2'],
  [0, 'E'],
])('formats %d to par as %s', (toPar, expected) => {
  expect(formatToPar(toPar)).toBe(expected);
});

it.each([
  [1, 'Ace'],
  [3, 'Birdie'],
  [7, 'Triple'],
  [8, '+4'],
])('names %d on a par 4 %s', (strokeCount, expected) => {
  expect(formatScoreName(strokeCount, 4)).toBe(expected);
});

it('rounds an average of exactly 4.35 up', () => {
  expect(formatAverage(87 / 20)).toBe('4.4');
});
