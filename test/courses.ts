import { buildCourse } from '@dev/sampleData/courses';

export { HERON_CREEK } from '@dev/sampleData/courses';

export const WOBURN = buildCourse(
  { name: 'Woburn Duchess', teeName: 'White', courseRating: 72.5, slopeRating: 139 },
  '4 3 4 5 4 5 3 4 4 5 4 4 3 4 5 3 4 4',
  '4 7 12 15 14 16 6 10 2 13 5 3 8 1 17 18 11 9',
);

export const WOBURN_SCORES = [6, 4, 5, 7, 5, 6, 3, 6, 10, 6, 5, 6, 4, 7, 5, 4, 5, 6];

/** A 9-hole par 31, with its stroke indexes renumbered 1–9. */
export const ANSTRUTHER = buildCourse(
  { name: 'Anstruther', teeName: 'White', courseRating: 31.7, slopeRating: 103 },
  '4 3 4 4 3 3 3 4 3',
  '9 6 3 8 1 7 2 4 5',
);

export const MARKUP_COURSE_NAME = 'St. Anne\'s <b>/ "Old" & New ⛳';
