import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { ExportButtons } from '@/components/export/ExportButtons';
import { ConditionPickers } from '@/components/round/ConditionPickers';
import { GolferScorecard } from '@/components/round/GolferScorecard';
import { ResultBanner } from '@/components/round/ResultBanner';
import { StandingsTable } from '@/components/round/StandingsTable';
import { TotalsCard } from '@/components/round/TotalsCard';
import { UnsavedBanner } from '@/components/round/UnsavedBanner';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { rankStandings } from '@/domain/leaderboard';
import { formatWeekdayDate } from '@/format/dates';
import { joinDetails } from '@/format/text';
import { useComparisonRound } from '@/hooks/queries';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useOpenRound, useRoundActions } from '@/hooks/useOpenRound';
import { useRoundHeadline } from '@/hooks/useRoundHeadline';
import { useServices } from '@/hooks/useServices';
import type { RootScreenProps } from '@/navigation/routes';

import { RoundNoteField } from './RoundNoteField';

export function RoundSummaryScreen({
  navigation,
  route,
}: RootScreenProps<'RoundSummary'>): ReactNode {
  const insets = useSafeAreaInsets();
  const { refreshQueries } = useServices();
  const round = useOpenRound();
  const { editRound, saveChanges } = useRoundActions();
  const runAction = useExclusiveAction();
  const headline = useRoundHeadline(round);
  const comparisonRound = useComparisonRound(round);
  const standings = rankStandings(round, comparisonRound);

  usePreventRemove(true, ({ data }) => {
    runAction(async () => {
      if (await saveChanges()) {
        refreshQueries();
        navigation.dispatch(data.action);
      }
    });
  });

  function closeSummary(): void {
    if (route.params.isEditing) {
      navigation.goBack();
    } else {
      navigation.popTo('Tabs', { screen: 'Home' });
    }
  }

  return (
    <Screen
      layout="form"
      banner={
        <ResultBanner
          title={headline}
          subtitle={joinDetails(round.courseName, formatWeekdayDate(round.startedAt))}
          topInset={insets.top}
        />
      }
      footer={
        <>
          <UnsavedBanner />
          <ExportButtons round={round}>
            <Button isGridCell grows label="Done" onPress={closeSummary} />
          </ExportButtons>
        </>
      }
    >
      <TotalsCard round={round} comparisonRound={comparisonRound} />
      <GolferScorecard holes={round.holes} />
      <RoundNoteField note={round.note} />
      {standings.length > 1 && (
        <Section title="Final leaderboard">
          <StandingsTable round={round} standings={standings} />
        </Section>
      )}
      <ConditionPickers
        weather={round.weather}
        mood={round.mood}
        moodTitle="How did you feel?"
        onChange={editRound}
      />
    </Screen>
  );
}
