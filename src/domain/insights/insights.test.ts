import {
  APPROACH,
  buildFinishedRound,
  buildRound,
  BUNKER_SHOT,
  CHIP,
  DRIVE,
  PUTT,
  repeatValue,
} from '@test/builders';
import { ANSTRUTHER, HERON_CREEK } from '@test/courses';

import type { Direction } from '../types';
import { calculateRoundAverages } from './averages';
import { calculateInsights } from './insights';

// Holes 1–6 (pars 4 5 3 4 4 3) are logged as 6 6 5 5 3 3, and the rest are bogeys: 89, 39 points.
const eighteenHoles = buildFinishedRound({
  scores: [
    [DRIVE, APPROACH, PUTT, PUTT, PUTT, PUTT],
    [{ ...DRIVE, penalty: true }, APPROACH, PUTT, PUTT, PUTT],
    [DRIVE, BUNKER_SHOT, BUNKER_SHOT, BUNKER_SHOT, PUTT],
    [DRIVE, { location: 'rough' }, { swingType: 'pitch' }, CHIP, PUTT],
    [DRIVE, APPROACH, PUTT],
    [DRIVE, PUTT, PUTT],
  ],
});
// Quick counts: a triple bogey and eight bogeys make 42 and 16 points.
const nineHoles = buildFinishedRound({ course: ANSTRUTHER, scores: [7] });
const unfinishedRound = buildRound({ scores: [repeatValue(PUTT, 15)] });
const insights = calculateInsights([unfinishedRound, nineHoles, eighteenHoles]);

it('counts finished rounds only', () => {
  expect(insights).toMatchObject({ roundCount: 2, holeCount: 27, loggedHoleCount: 6 });
});

it('is null without a finished round', () => {
  expect(calculateInsights([unfinishedRound])).toBeNull();
});

it('reads the latest 20 rounds', () => {
  expect(calculateInsights([...repeatValue(nineHoles, 20), eighteenHoles])).toMatchObject({
    roundCount: 20,
    loggedHoleCount: 0,
  });
});

it('gives the strokes lost per 18 logged holes, largest first', () => {
  expect(insights?.strokeLosses).toMatchObject([
    { category: 'putts', strokesPerEighteenHoles: 9 },
    { category: 'bunkerShots', strokesPerEighteenHoles: 6 },
    { category: 'penalties', strokesPerEighteenHoles: 3 },
    { category: 'chips', strokesPerEighteenHoles: 3 },
  ]);
});

it('lists points oldest first, with a 9-hole round doubled and marked', () => {
  expect(insights?.roundPoints).toMatchObject([
    { pointsPerEighteenHoles: 39, isNineHoles: false },
    { pointsPerEighteenHoles: 32, isNineHoles: true },
  ]);
});

it('lists points for the last ten rounds', () => {
  const roundPoints = calculateInsights([
    ...repeatValue(nineHoles, 10),
    eighteenHoles,
  ])?.roundPoints;

  expect(roundPoints?.map((round) => round.pointsPerEighteenHoles)).toEqual(repeatValue(32, 10));
});

it('averages the score by par, quick counts included', () => {
  expect(insights?.parAverages).toEqual([
    { par: 3, averageStrokeCount: 4 },
    { par: 4, averageStrokeCount: expect.closeTo(5.07) },
    { par: 5, averageStrokeCount: 6 },
  ]);
});

it('gives the share of each score', () => {
  expect(insights?.scoreShares).toEqual({
    birdieOrBetter: 1 / 27,
    par: 1 / 27,
    bogey: 22 / 27,
    doubleOrWorse: 3 / 27,
  });
});

it('gives fairways, greens and putts per 18 logged holes', () => {
  expect(insights?.ballStriking).toEqual({
    fairwayShare: 0.5,
    greenShare: 4 / 6,
    fairwaysPerEighteenHoles: 6,
    greensPerEighteenHoles: 12,
    puttsPerEighteenHoles: 36,
  });
});

it('averages 9-hole and 18-hole rounds per 18 holes', () => {
  expect(calculateRoundAverages([nineHoles, eighteenHoles])).toEqual({
    roundCount: 2,
    gross: expect.closeTo(87.33),
    points: expect.closeTo(36.67),
    putts: 36,
  });
});

it('has no stroke statistics for quick counts', () => {
  expect(calculateInsights([nineHoles])).toMatchObject({
    strokeLosses: [],
    priorityLoss: null,
    ballStriking: null,
    clubAccuracies: [],
  });
});

describe('clubs', () => {
  function listAccuracies(directions: Direction[]) {
    const scores = directions.map((direction) => [{ ...DRIVE, direction }, PUTT, PUTT]);
    return calculateInsights([buildFinishedRound({ scores })])?.clubAccuracies;
  }

  it('gives the straight share and usual miss of each club but the putter', () => {
    const directions = [
      ...repeatValue('straight', 4),
      ...repeatValue('right', 5),
      'left',
    ] as Direction[];

    expect(listAccuracies(directions)).toEqual([
      { club: 'driver', strokeCount: 10, straightShare: 0.4, usualMiss: 'right' },
    ]);
  });

  it('omits a club with nine strokes', () => {
    expect(listAccuracies(repeatValue('straight', 9))).toEqual([]);
  });

  it('names no usual miss for a tie', () => {
    const directions = [...repeatValue('left', 5), ...repeatValue('right', 5)] as Direction[];

    expect(listAccuracies(directions)).toMatchObject([{ usualMiss: null }]);
  });
});

it('averages points for each weather and mood with three rounds', () => {
  const rainyRound = buildFinishedRound({ weather: 'rain' });

  expect(
    calculateInsights([nineHoles, nineHoles, eighteenHoles, rainyRound, rainyRound]),
  ).toMatchObject({
    weatherAverages: [{ value: 'sunny', roundCount: 3, points: 35.5 }],
    moodAverages: [{ value: 'neutral', roundCount: 5, points: 36.75 }],
  });
});

describe('holes', () => {
  const rounds = [
    buildFinishedRound({ scores: [8, 6, 6, 5, 6] }),
    buildFinishedRound({ scores: [5, 6, 5, 4, 5] }),
  ];

  it('gives the best and average of a hole', () => {
    expect(calculateInsights(rounds)?.holeAverages?.holes[0]).toMatchObject({
      bestStrokeCount: 5,
      averageStrokeCount: 6.5,
    });
  });

  it('marks the three holes furthest over par', () => {
    const holes = calculateInsights(rounds)?.holeAverages?.holes;

    expect(holes?.filter((hole) => hole.isCostliest).map((hole) => hole.number)).toEqual([1, 3, 5]);
  });

  it('omits rounds from before the course changed its hole count', () => {
    const earlierLayout = buildFinishedRound({ course: { ...ANSTRUTHER, id: HERON_CREEK.id } });

    expect(calculateInsights([...rounds, earlierLayout])?.holeAverages?.roundCount).toBe(2);
  });

  it('are not averaged across courses', () => {
    expect(insights?.holeAverages).toBeNull();
  });
});
