import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { Course } from '@/domain/types';
import { joinDetails } from '@/format/text';
import { GUTTER, MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useAppTheme';

interface CourseFilterProps {
  courses: readonly Course[];
  /** Undefined selects all courses. */
  courseId: string | undefined;
  onChange: (courseId: string | undefined) => void;
}

export function CourseFilter({ courses, courseId, onChange }: CourseFilterProps): ReactNode {
  const styles = useStyles();
  const courseOptions = courses.map(({ id, name, teeName }) => {
    const isNameShared = courses.some((other) => other.id !== id && other.name === name);
    return { id, label: joinDetails(name, isNameShared && teeName) };
  });

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Course filter"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {[{ id: undefined, label: 'All courses' }, ...courseOptions].map(({ id, label }) => (
        <Touchable
          key={id ?? 'all'}
          role="radio"
          aria-label={label}
          aria-checked={id === courseId}
          onPress={() => onChange(id)}
          style={[styles.chip, id === courseId && styles.selectedChip]}
        >
          <AppText
            variant="control"
            color={id === courseId ? 'onPrimary' : 'onSurface'}
            numberOfLines={1}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 10 },
  chip: {
    justifyContent: 'center',
    maxWidth: 280,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 15,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
