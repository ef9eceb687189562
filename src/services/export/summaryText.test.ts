import { buildFinishedRound, buildRound } from '@test/builders';
import { ANSTRUTHER, WOBURN, WOBURN_SCORES } from '@test/courses';

import { buildSummaryText } from './summaryText';

it('gives course, date and totals, then the holes', () => {
  const round = buildFinishedRound({ course: WOBURN, handicapIndex: 22, scores: WOBURN_SCORES });

  expect(buildSummaryText(round).split('\n')).toEqual([
    'Woburn Duchess · Sat 22 May 2027',
    'Gross 100 · Net 72 · Points 38',
    'Holes: 6 4 5 7 5 6 3 6 10 | 6 5 6 4 7 5 4 5 6',
  ]);
});

it('says how many holes an unfinished round covers', () => {
  const round = buildRound({ course: ANSTRUTHER, scores: [5, 4] });

  expect(buildSummaryText(round).split('\n').slice(1)).toEqual([
    'Gross 9 · Net 7 · Points 4 · 2 of 9 holes',
    'Holes: 5 4 – – – – – – –',
  ]);
});
