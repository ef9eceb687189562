import type { UseQueryOptions } from '@tanstack/react-query';

import { calculateRoundAverages, type RoundAverages } from '@/domain/insights/averages';
import { createRoundOverview, type RoundOverview } from '@/domain/roundOverview';
import type { Course, Round } from '@/domain/types';
import type { Repositories } from '@/services/database/repositories';

const AVERAGED_ROUND_COUNT = 5;

interface HomeData {
  /** The course that New Round starts with. */
  defaultCourse: Course | null;
  activeRound: Round | null;
  latestRound: RoundOverview | null;
  averages: RoundAverages | null;
}

async function loadHomeData({ courses, rounds }: Repositories): Promise<HomeData> {
  const recentRounds = await rounds.listRounds({ isFinishedOnly: true }, AVERAGED_ROUND_COUNT);
  return {
    defaultCourse: (await courses.listCourses()).find((course) => !course.archived) ?? null,
    activeRound: await rounds.findActiveRound(),
    latestRound: recentRounds[0] ? createRoundOverview(recentRounds[0]) : null,
    averages: calculateRoundAverages(recentRounds),
  };
}

export function createHomeQuery(repositories: Repositories): UseQueryOptions<HomeData> {
  return { queryKey: ['home'], queryFn: () => loadHomeData(repositories) };
}
