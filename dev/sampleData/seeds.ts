import type { SqlDriver } from '@/services/database/driver';
import { openExpoDriver } from '@/services/database/expoDriver';
import { openRepositories } from '@/services/database/repositories';
import { createUuid } from '@/services/ids';

import { buildLimitCases, buildLongHistory, buildQuickCountHistory, buildSeason } from './dataSets';
import { type DataSet, storeDataSet } from './storeDataSet';

const DATA_SET_BUILDERS = new Map<string, () => DataSet>([
  ['sample', () => buildSeason(createUuid)],
  ['unplayed', () => buildLongHistory(0, createUuid)],
  ['single', () => buildLongHistory(1, createUuid)],
  ['medium', () => buildLongHistory(100, createUuid)],
  ['large', () => buildLongHistory(1000, createUuid)],
  ['quick', () => buildQuickCountHistory(createUuid)],
  ['limits', () => buildLimitCases(createUuid)],
]);

/** The others are rebuilt in memory, because expo-sqlite keeps at most six files in a browser. */
const PERSISTENT_SEEDS = ['sample', 'medium', 'large'];

/** Opens the separate database of `seedName`, and fills it on first use. */
export async function openSeededDriver(seedName: string): Promise<SqlDriver> {
  const buildDataSet = DATA_SET_BUILDERS.get(seedName);
  if (!buildDataSet) {
    throw new Error(
      `Unknown seed "${seedName}"; expected one of ${[...DATA_SET_BUILDERS.keys()].join(', ')}`,
    );
  }
  const driver = await openExpoDriver(
    PERSISTENT_SEEDS.includes(seedName) ? `seed-${seedName}.db` : ':memory:',
  );
  const repositories = await openRepositories(driver, createUuid);
  if ((await repositories.player.getPlayer()).name === '') {
    // A reload may have interrupted an earlier attempt.
    await driver.executeScript('DELETE FROM rounds');
    await storeDataSet(repositories, buildDataSet());
  }
  return driver;
}
