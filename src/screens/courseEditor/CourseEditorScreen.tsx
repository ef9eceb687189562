import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { FormHeader } from '@/components/Headers';
import { QueryFallbackScreen } from '@/components/QueryFallback';
import { useServices } from '@/hooks/useServices';
import type { RootScreenProps } from '@/navigation/routes';

import { CourseForm } from './CourseForm';

export function CourseEditorScreen({ route }: RootScreenProps<'CourseEditor'>): ReactNode {
  const { courseId, newRoundParams } = route.params;
  const { courses } = useServices();
  const query = useQuery({
    queryKey: ['course', courseId],
    queryFn: () => (courseId ? courses.findCourse(courseId) : null),
  });
  const header = <FormHeader title={courseId ? 'Edit course' : 'New course'} />;
  // A failed reload keeps `data`, so it cannot unmount the form and lose what was typed.
  if (query.data === undefined) {
    return <QueryFallbackScreen query={query} header={header} />;
  }
  return <CourseForm header={header} storedCourse={query.data} newRoundParams={newRoundParams} />;
}
