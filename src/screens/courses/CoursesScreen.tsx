import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { TabHeader } from '@/components/Headers';
import { MessageView } from '@/components/MessageView';
import { QueryFallbackScreen } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { useCourses } from '@/hooks/queries';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { ArchivedCourses } from './ArchivedCourses';
import { CourseListItem } from './CourseListItem';

export function CoursesScreen(): ReactNode {
  const navigation = useRootNavigation();
  const query = useCourses();
  const addCourse = (): void => navigation.navigate('CourseEditor', {});

  if (!query.isSuccess) {
    return <QueryFallbackScreen query={query} header={<TabHeader title="Courses" />} />;
  }
  if (query.data.length === 0) {
    return (
      <Screen layout="fixed" header={<TabHeader title="Courses" />}>
        <MessageView
          title="No courses yet"
          message="Copy a scorecard’s pars and ratings once, then play it as often as you like."
          actionLabel="Add course"
          onPress={addCourse}
        />
      </Screen>
    );
  }
  const archivedCourses = query.data.filter((course) => course.archived);
  return (
    <Screen
      header={
        <TabHeader title="Courses">
          <Button isCompact tone="tonal" icon="plus" label="Add course" onPress={addCourse} />
        </TabHeader>
      }
    >
      {query.data
        .filter((course) => !course.archived)
        .map((course) => (
          <CourseListItem key={course.id} course={course} />
        ))}
      {archivedCourses.length > 0 && <ArchivedCourses courses={archivedCourses} />}
    </Screen>
  );
}
