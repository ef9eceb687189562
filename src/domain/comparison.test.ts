import { buildFinishedRound, buildRound } from '@test/builders';

import { calculateStrokesAhead, classifyAchievement, listComparisonScores } from './comparison';
import { isScored, sumScores } from './scoring';

const comparisonRound = buildFinishedRound({ handicapIndex: 32, scores: [7, 8, 5] });

describe('listComparisonScores', () => {
  it('covers exactly the holes that the golfer has scored', () => {
    const scores = listComparisonScores(buildRound({ scores: [5, null, 4] }), comparisonRound);

    expect(scores.filter(isScored).map((score) => score.number)).toEqual([1, 3]);
  });

  it('uses the strokes received in the comparison round', () => {
    const scores = listComparisonScores(buildRound({ scores: [5] }), comparisonRound);

    expect(sumScores(scores)).toMatchObject({ gross: 7, net: 5 });
  });

  it('covers the current hole before any hole is scored', () => {
    const scores = listComparisonScores(buildRound({ currentHole: 2 }), comparisonRound);

    expect(scores.filter(isScored)).toMatchObject([{ number: 2, strokeCount: 8 }]);
  });
});

it.each([
  [[5, 7], 3],
  [[9], -2],
  [[null, 8], 0],
  [[], null],
])('calculateStrokesAhead for scores %j is %s', (scores, expected) => {
  expect(calculateStrokesAhead(buildRound({ scores }), comparisonRound)).toBe(expected);
});

it.each([
  [90, null, 'first'],
  [90, 91, 'best'],
  [90, 90, 'tiedBest'],
  [89, 90, 'none'],
])('classifies a 90 with best %d and runner-up %s as %s', (gross, runnerUpGross, expected) => {
  expect(classifyAchievement(buildFinishedRound(), { roundId: 'best', gross, runnerUpGross })).toBe(
    expected,
  );
});
