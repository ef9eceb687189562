import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { FormFooter } from '@/components/FormFooter';
import { sumPar } from '@/domain/course';
import { type CourseDraft, type CourseValidation, getHolesInPlay } from '@/domain/courseDraft';
import { formatHoleNumbers } from '@/format/text';

const FIELDS = [
  { key: 'name', name: 'course name' },
  { key: 'teeName', name: 'tee name' },
  { key: 'courseRating', name: 'course rating' },
  { key: 'slopeRating', name: 'slope rating' },
] as const;

/** Names the first thing that blocks Save. `isInvalid` is false if it is merely not typed yet. */
function describeSaveStatus(
  draft: CourseDraft,
  { errors, holeErrors }: CourseValidation,
): { message: string; isInvalid: boolean } {
  const failingFields = FIELDS.filter(({ key }) => errors[key] !== undefined);
  const failingHoles = getHolesInPlay(draft).filter((_, index) => holeErrors[index] !== undefined);
  const invalidField = failingFields.find(({ key }) => draft[key].trim() !== '');
  const invalidHoles = failingHoles.filter((hole) => hole.strokeIndex.trim() !== '');

  if (invalidField) {
    return { message: `Fix the ${invalidField.name}`, isInvalid: true };
  }
  if (invalidHoles.length > 0) {
    return {
      message: `Fix ${formatHoleNumbers(invalidHoles.map((hole) => hole.number))}`,
      isInvalid: true,
    };
  }
  if (failingFields[0]) {
    return { message: `Add the ${failingFields[0].name}`, isInvalid: false };
  }
  if (failingHoles.length > 0) {
    return {
      message: `Add the stroke index of ${formatHoleNumbers(failingHoles.map((hole) => hole.number))}`,
      isInvalid: false,
    };
  }
  return { message: 'Ready to save', isInvalid: false };
}

interface CourseFormFooterProps {
  draft: CourseDraft;
  validation: CourseValidation;
  onSave: () => void;
}

export function CourseFormFooter({ draft, validation, onSave }: CourseFormFooterProps): ReactNode {
  const { message, isInvalid } = describeSaveStatus(draft, validation);
  return (
    <FormFooter label="Save course" disabled={!validation.course} onPress={onSave}>
      <AppText variant="bodyBold">{`Par ${sumPar(getHolesInPlay(draft))}`}</AppText>
      <AppText variant="caption" color={isInvalid ? 'error' : undefined}>
        {message}
      </AppText>
    </FormFooter>
  );
}
