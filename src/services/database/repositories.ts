import type { IdGenerator } from '@/domain/types';

import { type CourseRepository, createCourseRepository } from './courseRepository';
import { openDatabase } from './database';
import type { SqlDriver } from './driver';
import { createHistoryRepository, type HistoryRepository } from './historyRepository';
import { createPlayerRepository, type PlayerRepository } from './playerRepository';
import { createRoundRepository, type RoundRepository } from './roundRepository';

export interface Repositories {
  player: PlayerRepository;
  courses: CourseRepository;
  rounds: RoundRepository;
  history: HistoryRepository;
}

export async function openRepositories(
  driver: SqlDriver,
  createId: IdGenerator,
): Promise<Repositories> {
  const database = await openDatabase(driver);
  return {
    player: createPlayerRepository(database, createId),
    courses: createCourseRepository(database, createId),
    rounds: createRoundRepository(database, createId),
    history: createHistoryRepository(database),
  };
}
