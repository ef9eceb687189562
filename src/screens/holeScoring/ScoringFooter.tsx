import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { listRunningStatistics } from '@/components/round/totalStatistics';
import { UnsavedBanner } from '@/components/round/UnsavedBanner';
import { StatRow } from '@/components/StatRow';
import { isCurrentHoleInPlay, listUnscoredHoles } from '@/domain/round';
import type { Round } from '@/domain/types';

interface ScoringFooterProps {
  round: Round;
  comparisonRound: Round | null;
  isEditing: boolean;
  onSelectHole: (holeNumber: number) => void;
  onFinish: () => void;
}

export function ScoringFooter({
  round,
  comparisonRound,
  isEditing,
  onSelectHole,
  onFinish,
}: ScoringFooterProps): ReactNode {
  const { currentHole } = round;
  const [firstUnscoredHole] = listUnscoredHoles(round);
  const isLastHole = currentHole === round.holes.length;
  const showsFinish = !isEditing && (isLastHole || !firstUnscoredHole);
  // A group that started on a later hole goes on from the last hole to the first.
  const hasNextHole = !isLastHole || firstUnscoredHole?.number === 1;

  return (
    <>
      <UnsavedBanner />
      <StatRow
        isGridCell
        statistics={listRunningStatistics(round, comparisonRound)}
        isMuted={isCurrentHoleInPlay(round)}
      />
      <Row>
        <Button
          isGridCell
          tone="tonal"
          icon="chevron-left"
          label="Prev"
          accessibilityLabel="Previous hole"
          disabled={currentHole === 1}
          onPress={() => onSelectHole(currentHole - 1)}
        />
        {(hasNextHole || isEditing) && (
          <Button
            isGridCell
            grows={!showsFinish}
            tone={showsFinish ? 'tonal' : 'primary'}
            trailingIcon="chevron-right"
            label={showsFinish ? 'Next' : 'Next hole'}
            accessibilityLabel="Next hole"
            disabled={!hasNextHole}
            onPress={() => onSelectHole(isLastHole ? 1 : currentHole + 1)}
          />
        )}
        {showsFinish && <Button isGridCell grows label="Finish" onPress={onFinish} />}
      </Row>
    </>
  );
}
