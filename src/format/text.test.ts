import { formatCount, formatHoleNumbers, getInitial } from './text';

it.each([
  [0, '0 points'],
  [1, '1 point'],
  [2, '2 points'],
])('pluralizes a count of %d', (count, expected) => {
  expect(formatCount(count, 'point')).toBe(expected);
});

it.each([
  [[4], 'hole 4'],
  [[4, 5], 'holes 4 and 5'],
  [[1, 2, 5, 6, 7, 18], 'holes 1, 2, 5–7 and 18'],
])('formats hole numbers %j', (holeNumbers, expected) => {
  expect(formatHoleNumbers(holeNumbers)).toBe(expected);
});

it('keeps an emoji whole as an initial', () => {
  expect(getInitial('🐯 Tiger')).toBe('🐯');
});
