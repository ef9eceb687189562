import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { BackHeader, HeaderSummary } from '@/components/Headers';
import { StandingsGrid } from '@/components/round/StandingsGrid';
import { StandingsTable } from '@/components/round/StandingsTable';
import { Screen } from '@/components/Screen';
import { rankStandings } from '@/domain/leaderboard';
import { describeLeaderboard } from '@/format/standings';
import { joinDetails } from '@/format/text';
import { useComparisonRound } from '@/hooks/queries';
import { useOpenRound } from '@/hooks/useOpenRound';
import type { RootScreenProps } from '@/navigation/routes';

export function LeaderboardScreen({ navigation }: RootScreenProps<'Leaderboard'>): ReactNode {
  const round = useOpenRound();
  const comparisonRound = useComparisonRound(round);
  const standings = rankStandings(round, comparisonRound);
  const { headline, basis } = describeLeaderboard(round, comparisonRound, standings);
  return (
    <Screen
      hasDarkHeader
      header={<BackHeader title="Leaderboard" />}
      subheader={<HeaderSummary title={headline} subtitle={joinDetails(round.courseName, basis)} />}
      footer={<Button label={`Back to hole ${round.currentHole}`} onPress={navigation.goBack} />}
    >
      <StandingsTable round={round} standings={standings} />
      <StandingsGrid round={round} standings={standings} />
    </Screen>
  );
}
