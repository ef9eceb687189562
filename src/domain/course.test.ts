import { ANSTRUTHER, WOBURN } from '@test/courses';

import {
  parseCourseRating,
  parseSlopeRating,
  renumberStrokeIndexes,
  suggestRatingCorrection,
} from './course';

it('renumbers stroke indexes in their order', () => {
  expect(renumberStrokeIndexes([17, 11, 5, 15, 1, 13, 3, 7, 9])).toEqual([
    9, 6, 3, 8, 1, 7, 2, 4, 5,
  ]);
});

it.each(['24.9', '85.1'])('rejects course rating %s', (text) => {
  expect(parseCourseRating(text).error).toBe('Course rating must be between 25 and 85');
});

it.each([
  ['54', 'Slope must be between 55 and 155'],
  ['156', 'Slope must be between 55 and 155'],
  ['130.5', 'Slope must be a whole number'],
])('rejects slope %s', (text, error) => {
  expect(parseSlopeRating(text)).toEqual({ error });
});

describe('suggestRatingCorrection', () => {
  it.each([
    ['63.4', 31.7],
    ['63,5', 31.8],
    ['46.6', 23.3],
  ])('halves %s on a 9-hole par 31', (text, expected) => {
    expect(suggestRatingCorrection(text, ANSTRUTHER.holes)?.suggestedRating).toBe(expected);
  });

  it('doubles a 9-hole rating on 18 holes', () => {
    expect(suggestRatingCorrection('36.3', WOBURN.holes)?.suggestedRating).toBe(72.6);
  });

  it('accepts exactly 1.5 × par on 9 holes', () => {
    expect(suggestRatingCorrection('46.5', ANSTRUTHER.holes)).toBeNull();
  });

  it('accepts exactly 0.65 × par on 18 holes', () => {
    expect(suggestRatingCorrection('46.8', WOBURN.holes)).toBeNull();
  });
});
