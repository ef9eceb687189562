import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/Screen';
import { getRoundLayout } from '@/domain/comparison';
import { getCurrentHole } from '@/domain/round';
import { countHoleStrokes } from '@/domain/scoring';
import { useClubUsages, useComparisonRound } from '@/hooks/queries';
import { useOpenRound, useRoundActions } from '@/hooks/useOpenRound';

import { ComparisonStrip } from './ComparisonStrip';
import { GolferCard } from './GolferCard';
import { HoleHeader } from './HoleHeader';
import { SCORE_PAD_HEIGHT } from './ScorePad';
import { ScoringFooter } from './ScoringFooter';
import { TeammatesCard } from './TeammatesCard';
import { useAutoScroll } from './useAutoScroll';
import { useRoundExit } from './useRoundExit';

export function HoleScoringScreen(): ReactNode {
  const round = useOpenRound();
  const { editRound } = useRoundActions();
  const comparisonRound = useComparisonRound(round);
  const hole = getCurrentHole(round);
  const { scrollRef, trackOffset, strokeButtonsRef, teammatePadRef, revealTeammatePad } =
    useAutoScroll(hole.number, hole.strokes.length);
  const { isEditing, requestPause, requestFinish } = useRoundExit();
  // Loaded here, so that Stroke Detail opens with its final suggestion.
  useClubUsages(getRoundLayout(round));

  const isGolferScored = countHoleStrokes(hole) !== null;
  const padTeammate = isGolferScored
    ? round.teammates.find(({ id }) => !(id in hole.teammateStrokes))
    : undefined;

  function selectHole(holeNumber: number): void {
    editRound({ currentHole: holeNumber });
  }

  return (
    <Screen
      hasDarkHeader
      scrollRef={scrollRef}
      onScroll={trackOffset}
      scrollResetKey={hole.number}
      header={
        <HoleHeader
          round={round}
          isEditing={isEditing}
          onExit={isEditing ? requestFinish : requestPause}
          onSelectHole={selectHole}
        />
      }
      footer={
        <ScoringFooter
          round={round}
          comparisonRound={comparisonRound}
          isEditing={isEditing}
          onSelectHole={selectHole}
          onFinish={requestFinish}
        />
      }
    >
      <GolferCard hole={hole} buttonsRef={strokeButtonsRef} onPadScore={revealTeammatePad} />
      {round.teammates.length > 0 && (
        <TeammatesCard
          round={round}
          padTeammateId={padTeammate?.id}
          padRef={teammatePadRef}
          onPadScore={revealTeammatePad}
        />
      )}
      <ComparisonStrip
        roundId={round.id}
        courseId={round.courseId}
        holeCount={round.holes.length}
        currentHole={round.currentHole}
        comparisonRound={comparisonRound}
      />
      {/* Keeps the content height when the last pad closes, so that no row moves. */}
      {isGolferScored && !padTeammate && <View style={{ height: SCORE_PAD_HEIGHT }} />}
    </Screen>
  );
}
