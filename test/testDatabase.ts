import { openRepositories } from '@/services/database/repositories';
import { type DataSet, storeDataSet } from '@dev/sampleData/storeDataSet';

import { createTestId } from './builders';
import { HERON_CREEK } from './courses';
import { createMemoryDriver } from './memoryDriver';

export type StoredData = Partial<DataSet>;

/** Opens a database that holds Sam (index 18.0) and Heron Creek, unless overridden. */
export async function openTestDatabase({
  player = { name: 'Sam', handicapIndex: 18 },
  courses = [HERON_CREEK],
  rounds = [],
}: StoredData = {}) {
  const driver = createMemoryDriver();
  const repositories = await openRepositories(driver, createTestId);
  await storeDataSet(repositories, { player, courses, rounds });
  return { driver, ...repositories };
}
