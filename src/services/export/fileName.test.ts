import { MARKUP_COURSE_NAME } from '@test/courses';

import { buildFileName } from './fileName';

it.each([
  ['Heron Creek', 'Heron-Creek-2027-06-12.pdf'],
  [MARKUP_COURSE_NAME, 'St-Annes-b-Old-New-2027-06-12.pdf'],
  ['Golfclub München', 'Golfclub-München-2027-06-12.pdf'],
  ['霞ヶ関 東', '霞ヶ関-東-2027-06-12.pdf'],
  ['../../etc', 'etc-2027-06-12.pdf'],
  ['⛳️', 'Round-2027-06-12.pdf'],
])('names a round at %s %s', (courseName, expected) => {
  expect(buildFileName({ courseName, startedAt: '2027-06-12T14:00:00.000Z' }, 'pdf')).toBe(
    expected,
  );
});
