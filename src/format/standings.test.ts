import { rankStandings } from '@/domain/leaderboard';
import { buildFinishedRound, buildRound, DRIVE, type RoundOptions } from '@test/builders';

import { describeLeaderboard, describeStanding } from './standings';

describe('describeLeaderboard', () => {
  const teammates = [{ name: 'Theo', scores: [4] }];

  it.each<[string, RoundOptions]>([
    ['You lead by 1', { scores: [4], teammates }],
    ['You share the lead', { scores: [5], teammates }],
    ['2nd, 3 off the lead', { scores: [8], teammates }],
    ['All to play for', { teammates }],
    ['Playing to your handicap', { scores: [5] }],
    ['2 over your handicap', { scores: [7] }],
  ])('says "%s"', (expected, options) => {
    const round = buildRound(options);

    expect(describeLeaderboard(round, null, rankStandings(round)).headline).toBe(expected);
  });

  it('compares a golfer who plays alone with the comparison round', () => {
    const round = buildRound({ scores: [7] });
    const comparisonRound = buildFinishedRound();

    expect(
      describeLeaderboard(round, comparisonRound, rankStandings(round, comparisonRound)),
    ).toEqual({ headline: '2 behind 22 May', basis: 'gross score after 1 hole' });
  });
});

it.each<[string, RoundOptions]>([
  ['No handicap · after 1', { scores: [5, 6], teammates: [{ name: 'Theo', scores: [4] }] }],
  ['Plays off +1', { teammates: [{ name: 'Anna', handicapIndex: 0 }] }],
  ['Plays off 20 · still playing hole 1', { scores: [[DRIVE]] }],
  ['Played off 20 · hole 10 only', { currentHole: 10 }],
])('describes a standing as "%s"', (expected, options) => {
  const round = buildRound(options);

  expect(
    rankStandings(round, buildFinishedRound()).map((standing) => describeStanding(standing, round)),
  ).toContain(expected);
});
