import type { Course, Round } from '@/domain/types';
import { openRepositories } from '@/services/database/repositories';

import { createTestId } from './builders';
import { HERON_CREEK } from './courses';
import { createMemoryDriver } from './memoryDriver';

export interface StoredData {
  player?: { name: string; handicapIndex: number } | null;
  courses?: Course[];
  rounds?: Round[];
}

/** Opens a database that holds Sam (index 18.0) and Heron Creek, unless overridden. */
export async function openTestDatabase({
  player = { name: 'Sam', handicapIndex: 18 },
  courses = [HERON_CREEK],
  rounds = [],
}: StoredData = {}) {
  const driver = createMemoryDriver();
  const repositories = await openRepositories(driver, createTestId);
  if (player) {
    await repositories.player.upsertPlayer(player.name, player.handicapIndex);
  }
  for (const course of courses) {
    await repositories.courses.upsertCourse(course.id, course);
    await repositories.courses.setCourseArchived(course.id, course.archived);
  }
  for (const round of rounds) {
    await repositories.rounds.insertRound(round);
  }
  return { driver, ...repositories };
}
