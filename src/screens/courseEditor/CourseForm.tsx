import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { createCourseDraft, getHolesInPlay, validateCourseDraft } from '@/domain/courseDraft';
import type { Course } from '@/domain/types';
import { useCourseRemoval } from '@/hooks/useCourseRemoval';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useRatingConfirmation } from '@/hooks/useRatingConfirmation';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import type { NewRoundParams } from '@/navigation/routes';
import { useDraft } from '@/stores/useDraft';

import { CourseDetailsCard } from './CourseDetailsCard';
import { CourseFormFooter } from './CourseFormFooter';
import { HoleListEditor } from './HoleListEditor';

interface CourseFormProps {
  header: ReactNode;
  storedCourse: Course | null;
  newRoundParams: NewRoundParams | undefined;
}

export function CourseForm({ header, storedCourse, newRoundParams }: CourseFormProps): ReactNode {
  const navigation = useRootNavigation();
  const { courses, createId, refreshQueries } = useServices();
  const runAction = useExclusiveAction();
  const [courseId] = useState(() => storedCourse?.id ?? createId());
  const { draft, isDirty, updateDraft } = useDraft(() => createCourseDraft(storedCourse));
  const disableGuard = useDiscardGuard(
    isDirty,
    'What you typed for this course has not been saved.',
  );
  const { requestDelete, setArchived } = useCourseRemoval((isDeleted) => {
    if (isDeleted) {
      disableGuard();
    }
    navigation.goBack();
  });
  const validation = validateCourseDraft(draft);
  const { ratingCorrection, confirmRating } = useRatingConfirmation(
    draft.courseRating,
    getHolesInPlay(draft),
  );

  function saveWithRating(courseRating: string): void {
    updateDraft({ courseRating });
    const { course } = validateCourseDraft({ ...draft, courseRating });
    if (!course) {
      return;
    }
    runAction(async () => {
      await courses.upsertCourse(courseId, course);
      refreshQueries();
      disableGuard();
      if (newRoundParams) {
        navigation.replace('NewRound', newRoundParams);
      } else {
        navigation.goBack();
      }
    });
  }

  return (
    <Screen
      layout="form"
      header={header}
      footer={
        <CourseFormFooter
          draft={draft}
          validation={validation}
          onSave={() => confirmRating(saveWithRating)}
        />
      }
    >
      <CourseDetailsCard
        draft={draft}
        errors={validation.errors}
        ratingCorrection={ratingCorrection}
        updateDraft={updateDraft}
      />
      <HoleListEditor draft={draft} holeErrors={validation.holeErrors} updateDraft={updateDraft} />
      {storedCourse && (
        <Row wraps>
          <Button
            grows
            tone="tonal"
            icon={storedCourse.archived ? 'archive-arrow-up-outline' : 'archive-outline'}
            label={storedCourse.archived ? 'Restore' : 'Archive'}
            onPress={() => setArchived(storedCourse, !storedCourse.archived)}
          />
          <Button
            grows
            tone="error"
            icon="trash-can-outline"
            label="Delete"
            onPress={() => requestDelete(storedCourse)}
          />
        </Row>
      )}
    </Screen>
  );
}
