import * as fc from 'fast-check';

import { createRange, sumBy } from './collections';
import { calculatePlayingHandicap, calculateStrokesReceived } from './handicap';

const SEED = { seed: 2027 };

function listStrokesReceived(playingHandicap: number, holeCount: number) {
  return createRange(1, holeCount).map((strokeIndex) =>
    calculateStrokesReceived({ playingHandicap, strokeIndex, holeCount }),
  );
}

describe('calculatePlayingHandicap', () => {
  it.each([
    [18.0, 130, 71.0, 72, 18, 20],
    [18.2, 113, 71.3, 72, 18, 18],
    [-2.5, 113, 72.0, 72, 18, -2],
    [-0.3, 113, 72.0, 72, 18, 0],
    [54.0, 155, 77.0, 72, 18, 79],
    [8.7, 121, 35.3, 36, 9, 4],
    [22.0, 139, 72.5, 72, 18, 28],
    [18.0, 103, 63.4, 31, 9, 41],
    [18.0, 103, 31.7, 31, 9, 9],
  ])(
    'index %d, slope %d, rating %d, par %d, %d holes gives %d',
    (handicapIndex, slopeRating, courseRating, par, holeCount, expected) => {
      expect(
        calculatePlayingHandicap({ handicapIndex, slopeRating, courseRating, par, holeCount }),
      ).toBe(expected);
    },
  );

  it('is within a half of the unrounded formula', () => {
    const property = fc.property(
      fc.integer({ min: -100, max: 540 }),
      fc.integer({ min: 55, max: 155 }),
      fc.integer({ min: 600, max: 850 }),
      (indexTenths, slopeRating, ratingTenths) => {
        const handicapIndex = indexTenths / 10;
        const courseRating = ratingTenths / 10;
        const unrounded = (handicapIndex * slopeRating) / 113 + courseRating - 72;

        const actual = calculatePlayingHandicap({
          handicapIndex,
          slopeRating,
          courseRating,
          par: 72,
          holeCount: 18,
        });

        expect(Math.abs(actual - unrounded)).toBeLessThan(0.500001);
      },
    );

    fc.assert(property, SEED);
  });
});

describe('calculateStrokesReceived', () => {
  const playingHandicaps = fc.integer({ min: -60, max: 130 });
  const holeCounts = fc.constantFrom(9, 18);

  it('gives the remainder to the lowest stroke indexes', () => {
    expect(listStrokesReceived(20, 18)).toEqual([2, 2, ...Array(16).fill(1)]);
  });

  it('takes strokes back from the highest stroke indexes for a plus handicap', () => {
    expect(listStrokesReceived(-2, 18)).toEqual([...Array(16).fill(0), -1, -1]);
  });

  it('sums to the playing handicap', () => {
    const property = fc.property(playingHandicaps, holeCounts, (playingHandicap, holeCount) => {
      expect(sumBy(listStrokesReceived(playingHandicap, holeCount), Number)).toBe(playingHandicap);
    });

    fc.assert(property, SEED);
  });

  it('never gives a higher stroke index more strokes than a lower one', () => {
    const property = fc.property(playingHandicaps, holeCounts, (playingHandicap, holeCount) => {
      const strokes = listStrokesReceived(playingHandicap, holeCount);

      expect(strokes).toEqual([...strokes].sort((left, right) => right - left));
    });

    fc.assert(property, SEED);
  });
});
