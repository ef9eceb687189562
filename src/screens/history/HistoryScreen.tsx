import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TabHeader } from '@/components/Headers';
import { MessageView } from '@/components/MessageView';
import { QueryFallbackScreen } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useCourses } from '@/hooks/queries';
import { useRoundNavigation } from '@/hooks/useRoundNavigation';
import type { HistorySegment, TabParamList } from '@/navigation/routes';
import { GUTTER } from '@/theme/metrics';

import { CourseFilter } from './CourseFilter';
import { InsightsView } from './insights/InsightsView';
import { RoundList } from './RoundList';

const SEGMENTS: readonly HistorySegment[] = ['Rounds', 'Insights'];

export function HistoryScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'History'>): ReactNode {
  const { openNewRound } = useRoundNavigation();
  const coursesQuery = useCourses();
  const segment = route.params?.segment ?? 'Rounds';
  const playedCourses = coursesQuery.data?.filter((course) => course.roundCount > 0) ?? [];
  // The filter lapses when the last round on its course is deleted.
  const courseId = playedCourses.find((course) => course.id === route.params?.courseId)?.id;
  const header = <TabHeader title="History" />;

  if (!coursesQuery.isSuccess) {
    return <QueryFallbackScreen query={coursesQuery} header={header} />;
  }
  if (playedCourses.length === 0) {
    return (
      <Screen layout="fixed" header={header}>
        <MessageView
          title="No rounds yet"
          message="Every round you play is kept here, with its scorecard and what to work on."
          actionLabel="Start a round"
          onPress={openNewRound}
        />
      </Screen>
    );
  }
  return (
    <Screen layout="fixed" header={header}>
      <SegmentedControl
        label="History view"
        kind="tabs"
        options={SEGMENTS}
        value={segment}
        onChange={(value) => navigation.setParams({ segment: value })}
        style={styles.segments}
      />
      <CourseFilter
        courses={playedCourses}
        courseId={courseId}
        onChange={(value) => navigation.setParams({ courseId: value })}
      />
      {segment === 'Rounds' ? (
        <RoundList key={courseId} courseId={courseId} />
      ) : (
        <InsightsView key={courseId} courseId={courseId} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: GUTTER },
});
