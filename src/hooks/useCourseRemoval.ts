import type { Course } from '@/domain/types';
import { formatCount } from '@/format/text';

import { useDialog } from './useDialog';
import { useExclusiveAction } from './useExclusiveAction';
import { useServices } from './useServices';

interface CourseRemoval {
  /** Asks to delete `course`. If it has rounds, refuses and offers to archive it instead. */
  requestDelete: (course: Course) => void;
  setArchived: (course: Course, archived: boolean) => void;
}

/** `onChanged` runs once the course is deleted, archived or restored. */
export function useCourseRemoval(onChanged?: (isDeleted: boolean) => void): CourseRemoval {
  const { courses, refreshQueries } = useServices();
  const showDialog = useDialog();
  const runAction = useExclusiveAction();

  function setArchived(course: Course, archived: boolean): void {
    runAction(async () => {
      await courses.setCourseArchived(course.id, archived);
      refreshQueries();
      onChanged?.(false);
    });
  }

  function removeCourse(course: Course): void {
    runAction(async () => {
      await courses.removeCourse(course.id);
      refreshQueries();
      onChanged?.(true);
    }, 'Couldn’t delete the course. Try again.');
  }

  function requestDelete(course: Course): void {
    if (course.roundCount === 0) {
      showDialog({
        icon: 'trash-can-outline',
        title: `Delete ${course.name}?`,
        message: 'Its pars, stroke indexes and ratings will be deleted. This can’t be undone.',
        actions: [
          { label: 'Delete course', tone: 'destructive', onPress: () => removeCourse(course) },
        ],
      });
      return;
    }
    const advice = course.archived
      ? 'It stays archived, so that you keep your history.'
      : 'Archive it to hide it from new rounds and keep your history.';
    showDialog({
      icon: 'archive-outline',
      title: `${course.name} can’t be deleted`,
      message: `You have played ${formatCount(course.roundCount, 'round')} there. ${advice}`,
      actions: course.archived
        ? []
        : [{ label: 'Archive course', onPress: () => setArchived(course, true) }],
      cancelLabel: course.archived ? 'OK' : 'Cancel',
    });
  }

  return { requestDelete, setArchived };
}
