import { type ReactNode, useState } from 'react';

import { BottomSheet, SheetOption } from '@/components/BottomSheet';
import { Section } from '@/components/Section';
import type { Course } from '@/domain/types';
import { describeCourse } from '@/format/rounds';

import { PickerCard } from './PickerCard';

interface CourseSectionProps {
  courses: readonly Course[];
  selectedCourse: Course;
  onChange: (course: Course) => void;
}

export function CourseSection({
  courses,
  selectedCourse,
  onChange,
}: CourseSectionProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectCourse(course: Course): void {
    setIsSheetVisible(false);
    if (course.id !== selectedCourse.id) {
      onChange(course);
    }
  }

  return (
    <Section title="Course">
      <PickerCard
        actionLabel="Change course"
        icon="flag-variant"
        title={selectedCourse.name}
        subtitle={describeCourse(selectedCourse)}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title="Choose a course"
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      >
        {courses.map((course) => (
          <SheetOption
            key={course.id}
            icon="flag-variant"
            title={course.name}
            subtitle={describeCourse(course)}
            isSelected={course.id === selectedCourse.id}
            onPress={() => selectCourse(course)}
          />
        ))}
      </BottomSheet>
    </Section>
  );
}
