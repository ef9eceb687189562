import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { FormHeader } from '@/components/Headers';
import { QueryFallbackScreen } from '@/components/QueryFallback';
import { useServices } from '@/hooks/useServices';
import type { RootScreenProps } from '@/navigation/routes';
import type { Repositories } from '@/services/database/repositories';

import { type NewRoundDefaults, NewRoundForm } from './NewRoundForm';

async function loadDefaults(repositories: Repositories): Promise<NewRoundDefaults> {
  const courses = (await repositories.courses.listCourses()).filter((course) => !course.archived);
  const [defaultCourse] = courses;
  if (!defaultCourse) {
    throw new Error('NewRoundScreen requires a course that is not archived');
  }
  return {
    courses,
    defaultCourse,
    handicapIndex: (await repositories.player.getPlayer()).handicapIndex,
    recentTeammates: await repositories.history.listRecentTeammates(),
  };
}

export function NewRoundScreen({ route }: RootScreenProps<'NewRound'>): ReactNode {
  const services = useServices();
  const query = useQuery({ queryKey: ['newRoundDefaults'], queryFn: () => loadDefaults(services) });
  const header = <FormHeader title="New round" />;
  if (query.data === undefined) {
    return <QueryFallbackScreen query={query} header={header} />;
  }
  return (
    <NewRoundForm
      header={header}
      defaults={query.data}
      abandonedRoundId={route.params.abandonedRoundId}
    />
  );
}
