import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Icon } from '@/components/Icon';
import { Fill } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import type { Course } from '@/domain/types';
import { describeCourse } from '@/format/rounds';
import { useCourseRemoval } from '@/hooks/useCourseRemoval';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { GUTTER, MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';

export function ArchivedCourses({ courses }: { courses: readonly Course[] }): ReactNode {
  const navigation = useRootNavigation();
  const { setArchived } = useCourseRemoval();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = `Archived (${courses.length})`;
  return (
    <>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Icon name="archive-outline" />
        <Fill>
          <AppText variant="bodyBold" color="onSurfaceVariant">
            {title}
          </AppText>
        </Fill>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isExpanded &&
        courses.map((course) => (
          <Card key={course.id} isFlush style={styles.card}>
            <Touchable
              aria-label={`Edit ${course.name}`}
              onPress={() => navigation.navigate('CourseEditor', { courseId: course.id })}
              style={styles.course}
            >
              <CardHeader title={course.name} subtitle={describeCourse(course)} />
            </Touchable>
            <Button
              isCompact
              isGridCell
              tone="tonal"
              label="Restore"
              accessibilityLabel={`Restore ${course.name}`}
              onPress={() => setArchived(course, false)}
            />
          </Card>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 8,
    borderRadius: RADIUS.field,
  },
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: GUTTER },
  course: { flex: 1, padding: GUTTER },
});
