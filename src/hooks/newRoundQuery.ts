import type { UseQueryOptions } from '@tanstack/react-query';

import type { Course, TeammateDetails } from '@/domain/types';
import type { Repositories } from '@/services/database/repositories';

export interface NewRoundDefaults {
  courses: readonly Course[];
  defaultCourse: Course;
  handicapIndex: number | null;
  recentTeammates: readonly TeammateDetails[];
}

async function loadDefaults(repositories: Repositories): Promise<NewRoundDefaults | null> {
  const courses = (await repositories.courses.listCourses()).filter((course) => !course.archived);
  const [defaultCourse] = courses;
  if (!defaultCourse) {
    return null;
  }
  return {
    courses,
    defaultCourse,
    handicapIndex: (await repositories.player.getPlayer()).handicapIndex,
    recentTeammates: await repositories.history.listRecentTeammates(),
  };
}

/** The data is null if there is no course to play. */
export function createNewRoundQuery(
  repositories: Repositories,
): UseQueryOptions<NewRoundDefaults | null> {
  return {
    queryKey: ['newRoundDefaults'],
    queryFn: () => loadDefaults(repositories),
  };
}
