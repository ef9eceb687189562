import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Deferred } from '@/components/Deferred';
import { MessageView } from '@/components/MessageView';
import { QueryFallback } from '@/components/QueryFallback';
import { calculateInsights, INSIGHTS_ROUND_COUNT } from '@/domain/insights/insights';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';

import { LIST_STYLES } from '../listStyles';
import { AdviceCard } from './AdviceCard';
import { ClubsCard } from './ClubsCard';
import { ConditionsCard } from './ConditionsCard';
import { HoleAveragesCard } from './HoleAveragesCard';
import { PointsChartCard } from './PointsChartCard';
import { BallStrikingCard, ScoringCard } from './ScoringCards';
import { StrokeLossesCard } from './StrokeLossesCard';

export function InsightsView({ courseId }: { courseId: string | undefined }): ReactNode {
  const navigation = useRootNavigation();
  const { rounds } = useServices();
  const query = useQuery({
    queryKey: ['insights', courseId],
    queryFn: async () =>
      calculateInsights(
        await rounds.listRounds({ courseId, isFinishedOnly: true }, INSIGHTS_ROUND_COUNT),
      ),
  });

  if (!query.isSuccess) {
    return <QueryFallback query={query} />;
  }
  const insights = query.data;
  if (!insights) {
    return (
      <MessageView
        title="No finished rounds yet"
        message="Finish your round to see where your strokes go and what to practise."
        actionLabel="Go to your round"
        onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
      />
    );
  }
  const {
    loggedHoleCount,
    ballStriking,
    clubAccuracies,
    weatherAverages,
    moodAverages,
    holeAverages,
  } = insights;
  return (
    <ScrollView contentContainerStyle={LIST_STYLES.content}>
      <AdviceCard insights={insights} />
      {loggedHoleCount > 0 && (
        <StrokeLossesCard losses={insights.strokeLosses} loggedHoleCount={loggedHoleCount} />
      )}
      <PointsChartCard rounds={insights.roundPoints} />
      <Deferred>
        <ScoringCard insights={insights} />
        {ballStriking && (
          <BallStrikingCard ballStriking={ballStriking} loggedHoleCount={loggedHoleCount} />
        )}
        {clubAccuracies.length > 0 && <ClubsCard accuracies={clubAccuracies} />}
        {weatherAverages.length + moodAverages.length > 0 && (
          <ConditionsCard weatherAverages={weatherAverages} moodAverages={moodAverages} />
        )}
        {courseId !== undefined && holeAverages && <HoleAveragesCard averages={holeAverages} />}
      </Deferred>
    </ScrollView>
  );
}
