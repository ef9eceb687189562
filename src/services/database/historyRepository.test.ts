import * as fc from 'fast-check';

import { countHoleStrokes } from '@/domain/scoring';
import { buildFinishedRound, buildRound, DRIVE } from '@test/builders';
import { ANSTRUTHER, HERON_CREEK, WOBURN } from '@test/courses';
import { openTestDatabase } from '@test/testDatabase';

const LAYOUT = { courseId: HERON_CREEK.id, holeCount: 18 };
const EARLIER = '2027-04-01T14:00:00.000Z';

it('has the same hole totals in SQL as in the domain', async () => {
  const holeEntries = fc.oneof(
    fc.constant(null),
    fc.integer({ min: 1, max: 15 }),
    fc.array(fc.record({ penalty: fc.boolean() }), { maxLength: 7 }),
  );
  const property = fc.asyncProperty(
    fc.array(holeEntries, { minLength: 18, maxLength: 18 }),
    async (scores) => {
      const round = buildRound({ scores });
      const { driver } = await openTestDatabase({ rounds: [round] });

      const rows = driver.connection.all(
        'SELECT stroke_count FROM hole_totals ORDER BY hole_number',
      );

      expect(rows.map((row) => row.stroke_count)).toEqual(round.holes.map(countHoleStrokes));
    },
  );

  await fc.assert(property, { seed: 2027, numRuns: 20 });
});

describe('findBestRound', () => {
  it('takes the lowest gross, and the newest of equals', async () => {
    const expected = buildFinishedRound({ scores: [4] });
    const { history } = await openTestDatabase({
      rounds: [
        expected,
        buildFinishedRound({ scores: [4], startedAt: EARLIER }),
        buildFinishedRound(),
      ],
    });

    expect(await history.findBestRound(LAYOUT)).toEqual({
      roundId: expected.id,
      gross: 89,
      runnerUpGross: 89,
    });
  });

  it.each([
    ['is unfinished', buildRound({ scores: [4] })],
    ['is on another course', buildFinishedRound({ course: WOBURN })],
    [
      'has another hole count',
      buildFinishedRound({ course: { ...ANSTRUTHER, id: HERON_CREEK.id } }),
    ],
  ])('ignores a round that %s', async (_, round) => {
    const { history } = await openTestDatabase({ courses: [HERON_CREEK, WOBURN], rounds: [round] });

    expect(await history.findBestRound(LAYOUT)).toBeNull();
  });
});

it('gives each hole’s best and average without the excluded round', async () => {
  const excludedRound = buildFinishedRound({ scores: [2] });
  const { history } = await openTestDatabase({
    rounds: [
      buildFinishedRound({ scores: [4] }),
      buildFinishedRound({ scores: [7] }),
      excludedRound,
    ],
  });

  expect(await history.listHoleRecords(LAYOUT, excludedRound.id)).toContainEqual({
    holeNumber: 1,
    bestStrokeCount: 4,
    averageStrokeCount: 5.5,
  });
});

it('gives the latest club for a stroke', async () => {
  const { history } = await openTestDatabase({
    rounds: [
      buildFinishedRound({ scores: [[{ ...DRIVE, club: 'hybrid' }]] }),
      buildFinishedRound({ scores: [[DRIVE]], startedAt: EARLIER }),
    ],
  });

  expect(await history.listClubUsages(LAYOUT)).toMatchObject([
    { holeNumber: 1, strokeNumber: 1, location: 'tee', club: 'hybrid' },
  ]);
});
