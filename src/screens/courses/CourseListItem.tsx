import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Icon } from '@/components/Icon';
import { describeStatistics, StatRow } from '@/components/StatRow';
import { Touchable } from '@/components/Touchable';
import { getCourseLayout } from '@/domain/comparison';
import { sumPar } from '@/domain/course';
import type { Course } from '@/domain/types';
import { formatTeeName } from '@/format/rounds';
import { formatCount, joinDetails } from '@/format/text';
import { useBestRound } from '@/hooks/queries';
import { useCourseRemoval } from '@/hooks/useCourseRemoval';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useAppTheme';

const DELETE_ACTION_WIDTH = 92;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** A course card. A swipe, or the screen reader's action menu, leads to Delete. */
export function CourseListItem({ course }: { course: Course }): ReactNode {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const { requestDelete } = useCourseRemoval();
  const bestRound = useBestRound(getCourseLayout(course)).data;
  const details = joinDetails(
    formatTeeName(course.teeName),
    `${course.holes.length} holes`,
    course.roundCount > 0 && formatCount(course.roundCount, 'round'),
  );
  const statistics = [
    { label: 'Par', value: String(sumPar(course.holes)) },
    { label: 'Rating', value: course.courseRating.toFixed(1) },
    { label: 'Slope', value: String(course.slopeRating) },
  ];

  function handleDelete(): void {
    swipeableRef.current?.close();
    requestDelete(course);
  }

  function handlePress(): void {
    // A tap on a swiped card only closes it.
    if (!isSwiped) {
      navigation.navigate('CourseEditor', { courseId: course.id });
    }
  }

  function renderDeleteAction(): ReactNode {
    return (
      <View aria-hidden={!isSwiped} style={styles.actionSlot}>
        <Touchable
          aria-label={`Delete ${course.name}`}
          onPress={handleDelete}
          style={styles.deleteAction}
        >
          <Icon name="trash-can-outline" size={24} color="onError" />
          <AppText variant="captionBold" color="onError" isGridCell>
            Delete
          </AppText>
        </Touchable>
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={styles.container}
    >
      <Card
        aria-label={joinDetails(
          course.name,
          details,
          describeStatistics(statistics),
          bestRound && `Best ${bestRound.gross}`,
        )}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleDelete}
        onPress={handlePress}
      >
        <CardHeader title={course.name} subtitle={details}>
          {bestRound && <Badge tone="accent" icon="crown" label={`Best ${bestRound.gross}`} />}
          {course.roundCount === 0 && <Badge tone="neutral" label="Not played yet" />}
        </CardHeader>
        <StatRow statistics={statistics} />
      </Card>
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { overflow: 'visible' },
  actionSlot: { width: DELETE_ACTION_WIDTH },
  // It extends under the card, to fill the card's rounded corners.
  deleteAction: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginLeft: -2 * RADIUS.card,
    paddingLeft: 2 * RADIUS.card,
    borderRadius: RADIUS.card,
    backgroundColor: colors.error,
  },
}));
