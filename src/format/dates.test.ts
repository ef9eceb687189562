import { formatIsoDate, formatMediumDate, formatShortDate } from './dates';

it('dates a round started at 19:00 at UTC−6 by the local day', () => {
  const startedAt = '2027-01-11T01:00:00.000Z';

  expect([formatMediumDate(startedAt), formatIsoDate(startedAt)]).toEqual([
    'Sun 10 Jan 2027',
    '2027-01-10',
  ]);
});

it.each([
  ['2027-05-22T14:00:00.000Z', '22 May'],
  ['2026-07-22T14:00:00.000Z', '22 Jul'],
  ['2026-06-22T14:00:00.000Z', '22 Jun ’26'],
])('shows the year of %s only if it is 12 or more months old', (timestamp, expected) => {
  expect(formatShortDate(timestamp)).toBe(expected);
});
