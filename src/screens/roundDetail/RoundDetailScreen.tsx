import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { ExportButtons } from '@/components/export/ExportButtons';
import { BackHeader } from '@/components/Headers';
import { IconButton } from '@/components/IconButton';
import { QueryFallbackScreen } from '@/components/QueryFallback';
import { TotalsCard } from '@/components/round/TotalsCard';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { Round } from '@/domain/types';
import { formatMediumDate } from '@/format/dates';
import { useComparisonRound, useRound } from '@/hooks/queries';
import { useDialog } from '@/hooks/useDialog';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useRoundActions } from '@/hooks/useOpenRound';
import { useRoundNavigation } from '@/hooks/useRoundNavigation';
import { useServices } from '@/hooks/useServices';
import type { RootScreenProps } from '@/navigation/routes';

import { RoundFacts } from './RoundFacts';
import { PlayersSegment, ScorecardSegment } from './Segments';
import { StrokesSegment } from './StrokesSegment';

const SEGMENTS = ['Scorecard', 'Strokes', 'Players'] as const;

export function RoundDetailScreen({
  navigation,
  route,
}: RootScreenProps<'RoundDetail'>): ReactNode {
  const { refreshQueries } = useServices();
  const { removeRound } = useRoundActions();
  const { openScoring } = useRoundNavigation();
  const showDialog = useDialog();
  const runAction = useExclusiveAction();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('Scorecard');
  const query = useRound(route.params.roundId);
  const round = query.data;
  const comparisonRound = useComparisonRound(round);

  async function deleteAndClose(): Promise<void> {
    await removeRound(route.params.roundId);
    refreshQueries();
    navigation.goBack();
  }

  function requestDelete({ courseName, startedAt }: Round): void {
    showDialog({
      icon: 'trash-can-outline',
      title: 'Delete this round?',
      message: `${courseName}, ${formatMediumDate(startedAt)}, will be deleted with all its strokes and notes. This can’t be undone.`,
      actions: [
        {
          label: 'Delete round',
          tone: 'destructive',
          onPress: () => runAction(deleteAndClose, 'Couldn’t delete the round. Try again.'),
        },
      ],
    });
  }

  // `round` is null only while the screen closes after a deletion.
  if (!query.isSuccess || !round) {
    return <QueryFallbackScreen hasDarkHeader query={query} header={<BackHeader />} />;
  }
  const isFinished = round.status === 'finished';
  return (
    <Screen
      hasDarkHeader
      header={
        <BackHeader>
          {isFinished && (
            <IconButton
              icon="pencil-outline"
              color="onHeader"
              label="Edit"
              onPress={() => openScoring(round.id, 1)}
            />
          )}
          <IconButton
            icon="trash-can-outline"
            color="onHeader"
            label="Delete"
            onPress={() => requestDelete(round)}
          />
        </BackHeader>
      }
      subheader={<RoundFacts round={round} />}
      footer={
        <ExportButtons round={round}>
          {!isFinished && (
            <Button isGridCell grows label="Resume" onPress={() => openScoring(round.id)} />
          )}
        </ExportButtons>
      }
    >
      <TotalsCard round={round} comparisonRound={comparisonRound} />
      <SegmentedControl
        label="Round view"
        kind="tabs"
        options={SEGMENTS}
        value={segment}
        onChange={setSegment}
      />
      {segment === 'Scorecard' && <ScorecardSegment round={round} />}
      {segment === 'Strokes' && <StrokesSegment holes={round.holes} />}
      {segment === 'Players' && <PlayersSegment round={round} comparisonRound={comparisonRound} />}
    </Screen>
  );
}
