import { readFileSync } from 'node:fs';

import { rankStandings } from '@/domain/leaderboard';
import { sumGolferScores } from '@/domain/scoring';
import { createTestId } from '@test/builders';
import { ANSTRUTHER, WOBURN } from '@test/courses';
import { createMemoryDriver } from '@test/memoryDriver';
import { openTestDatabase } from '@test/testDatabase';

import { openRepositories } from '../repositories';

async function openVersionOne() {
  const driver = createMemoryDriver();
  await driver.executeScript(readFileSync(require.resolve('@test/fixtures/version-1.sql'), 'utf8'));
  return { driver, ...(await openRepositories(driver, createTestId)) };
}

describe('a version 1 database', () => {
  it('keeps the totals of every round', async () => {
    const { rounds } = await openVersionOne();

    const totals = (await rounds.listRounds({}, 10)).map((round) => sumGolferScores(round.holes));

    expect(totals).toMatchObject([
      { gross: 36, net: 26, points: 16 },
      { gross: 100, net: 72, points: 38 },
      { gross: 40, net: 31, points: 18 },
    ]);
  });

  it('keeps notes and teammates', async () => {
    const { rounds } = await openVersionOne();

    const [round] = await rounds.listRounds({ isFinishedOnly: true }, 1);

    expect([round?.note, round?.holes[0]?.strokes[1]?.note]).toEqual([
      "Sam's best ⛳",
      'Caught it heavy',
    ]);
    expect(round && rankStandings(round).map((standing) => standing.totals?.net)).toEqual([
      72, 74, 18,
    ]);
  });

  it('keeps the profile and the courses', async () => {
    const { player, courses } = await openVersionOne();

    expect(await player.getPlayer()).toEqual({ name: 'Sam', handicapIndex: 22 });
    expect(await courses.listCourses()).toEqual([
      { ...WOBURN, roundCount: 2 },
      { ...ANSTRUTHER, archived: true, roundCount: 1 },
    ]);
  });

  it('ends with the schema of a new install, so a released migration cannot be edited', async () => {
    const selectSchema = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
    const upgraded = await openVersionOne();
    const installed = await openTestDatabase();

    expect(upgraded.driver.connection.all(selectSchema)).toEqual(
      installed.driver.connection.all(selectSchema),
    );
  });
});
