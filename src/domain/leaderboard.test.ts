import { buildFinishedRound, buildRound, repeatValue } from '@test/builders';

import { findGolferPosition, listLeaders, rankStandings, type Standing } from './leaderboard';

function listRanks(standings: Standing[]) {
  return standings.map(({ competitor, rank }) => [
    competitor.kind === 'teammate' ? competitor.name : competitor.kind,
    rank,
  ]);
}

it('ranks by net to par over each player’s own holes', () => {
  const round = buildRound({ scores: [5, 6, 4], teammates: [{ name: 'Theo', scores: [5] }] });

  expect(listRanks(rankStandings(round))).toEqual([
    ['golfer', 1],
    ['Theo', 2],
  ]);
});

it('gives a teammate without a handicap no strokes', () => {
  const round = buildRound({ teammates: [{ name: 'Theo', scores: [5, 6] }] });

  expect(rankStandings(round)[0]?.totals).toMatchObject({ gross: 11, net: 11 });
});

it('ranks a tie 1, 1, 3', () => {
  const round = buildRound({
    scores: [5],
    teammates: [
      { name: 'Theo', scores: [6] },
      { name: 'Anna', scores: [4] },
    ],
  });

  expect(listRanks(rankStandings(round))).toEqual([
    ['golfer', 1],
    ['Anna', 1],
    ['Theo', 3],
  ]);
});

it('puts a player with no score last, unranked', () => {
  const round = buildRound({ teammates: [{ name: 'Theo', scores: [9] }] });

  expect(listRanks(rankStandings(round))).toEqual([
    ['Theo', 1],
    ['golfer', null],
  ]);
});

it('puts an incomplete card in a finished round last, unranked', () => {
  const round = buildFinishedRound({ teammates: [{ name: 'Theo', scores: [2, 2, 2] }] });

  expect(listRanks(rankStandings(round))).toEqual([
    ['golfer', 1],
    ['Theo', null],
  ]);
});

it('sorts the comparison round among the players without a rank', () => {
  const round = buildRound({ scores: [4], teammates: [{ name: 'Theo', scores: [7] }] });

  expect(listRanks(rankStandings(round, buildFinishedRound()))).toEqual([
    ['golfer', 1],
    ['comparison', null],
    ['Theo', 2],
  ]);
});

it('has no leader when the golfer plays alone', () => {
  expect(listLeaders(rankStandings(buildFinishedRound()))).toEqual([]);
});

it('measures the golfer’s position against the best teammate', () => {
  const round = buildFinishedRound({
    teammates: [
      { name: 'Theo', scores: repeatValue(6, 18) },
      { name: 'Anna', scores: repeatValue(4, 18) },
    ],
  });

  expect(findGolferPosition(rankStandings(round))).toEqual({
    rank: 1,
    isTied: false,
    rankedPlayerCount: 3,
    netLead: 2,
  });
});
