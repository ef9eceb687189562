import type { Course, Round } from '@/domain/types';
import type { Repositories } from '@/services/database/repositories';

export interface DataSet {
  player: { name: string; handicapIndex: number } | null;
  courses: Course[];
  /** A round must follow the round that it was played against. */
  rounds: Round[];
}

/** The player's name is written last, so its presence marks a complete data set. */
export async function storeDataSet(
  repositories: Repositories,
  { player, courses, rounds }: DataSet,
): Promise<void> {
  for (const course of courses) {
    await repositories.courses.upsertCourse(course.id, course);
    await repositories.courses.setCourseArchived(course.id, course.archived);
  }
  for (const round of rounds) {
    await repositories.rounds.insertRound(round);
  }
  if (player) {
    await repositories.player.upsertPlayer(player.name, player.handicapIndex);
  }
}
