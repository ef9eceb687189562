import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { getCourseLayout } from '@/domain/comparison';
import type { Course } from '@/domain/types';
import { formatShortDate } from '@/format/dates';
import { describeCourse } from '@/format/rounds';
import { useBestRound, useRound } from '@/hooks/queries';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useRoundNavigation } from '@/hooks/useRoundNavigation';

function CoursePrompt({ hasPlayed }: { hasPlayed: boolean }): ReactNode {
  const navigation = useRootNavigation();
  return (
    <>
      <AppText variant="headline" role="heading">
        Where do you play?
      </AppText>
      <AppText color="onSurfaceVariant">
        Copy the pars and ratings from your club’s scorecard once. Niblick does the sums from then
        on.
      </AppText>
      <Button
        icon="plus"
        label={hasPlayed ? 'Add a course' : 'Add your first course'}
        onPress={() => navigation.navigate('CourseEditor', {})}
        style={styles.button}
      />
    </>
  );
}

function RoundPrompt({ course, hasPlayed }: { course: Course; hasPlayed: boolean }): ReactNode {
  const { openNewRound } = useRoundNavigation();
  const best = useBestRound(getCourseLayout(course)).data;
  const bestRound = useRound(best?.roundId ?? null).data;
  return (
    <>
      <AppText variant="headline" role="heading">
        {hasPlayed ? 'Fancy another round?' : 'Ready to tee off?'}
      </AppText>
      <View>
        <AppText variant="bodyBold">{course.name}</AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {best && bestRound
            ? `Your score to beat is ${best.gross}, from ${formatShortDate(bestRound.startedAt)}`
            : describeCourse(course)}
        </AppText>
      </View>
      <Button
        trailingIcon="arrow-right"
        label={hasPlayed ? 'Start a round' : 'Start your first round'}
        onPress={openNewRound}
        style={styles.button}
      />
    </>
  );
}

interface NextStepCardProps {
  course: Course | null;
  hasPlayed: boolean;
}

/** Offers a round on `course` or, without one, Course Editor. */
export function NextStepCard({ course, hasPlayed }: NextStepCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      {course ? (
        <RoundPrompt course={course} hasPlayed={hasPlayed} />
      ) : (
        <CoursePrompt hasPlayed={hasPlayed} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 20 },
  button: { marginTop: 8 },
});
