import { type ReactNode, useState } from 'react';

import { BottomSheet, SheetOption } from '@/components/BottomSheet';
import { InlineQueryFallback, NextPageButton } from '@/components/QueryFallback';
import { Section } from '@/components/Section';
import type { CourseLayout } from '@/domain/comparison';
import { type ComparisonChoice, resolveComparison } from '@/domain/roundDraft';
import { type ScoreTotals, sumGolferScores } from '@/domain/scoring';
import type { Round } from '@/domain/types';
import { formatShortDate, formatWeekdayDate } from '@/format/dates';
import { formatCount, joinDetails } from '@/format/text';
import { useBestRound, useRound, useRoundPages } from '@/hooks/queries';

import { PickerCard } from './PickerCard';

const NO_COMPARISON = { title: 'None', subtitle: 'Just play your own game' };

function describeTotals(totals: ScoreTotals | null): string {
  return totals ? joinDetails(`${totals.gross} gross`, formatCount(totals.points, 'point')) : '';
}

function describeRound(round: Round | null | undefined): string {
  return round
    ? joinDetails(formatShortDate(round.startedAt), describeTotals(sumGolferScores(round.holes)))
    : '…';
}

interface ComparisonSectionProps {
  layout: CourseLayout;
  choice: ComparisonChoice;
  onChange: (choice: ComparisonChoice) => void;
}

/** Chooses the round to play against. It is hidden if the layout has no finished round. */
export function ComparisonSection({ layout, choice, onChange }: ComparisonSectionProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const bestQuery = useBestRound(layout);
  const best = bestQuery.data ?? null;
  const selectedRoundId = resolveComparison(choice, best);
  const bestRound = useRound(best?.roundId ?? null).data;
  const selectedRound = useRound(selectedRoundId).data;
  const pages = useRoundPages({ ...layout, isFinishedOnly: true }, isSheetVisible);

  if (bestQuery.isError) {
    return <InlineQueryFallback query={bestQuery} />;
  }
  if (!best) {
    return null;
  }

  function selectChoice(newChoice: ComparisonChoice): void {
    setIsSheetVisible(false);
    onChange(newChoice);
  }

  const isBestSelected = selectedRoundId === best.roundId;
  const selection =
    selectedRoundId === null
      ? NO_COMPARISON
      : {
          title: isBestSelected ? 'Your best round' : 'An earlier round',
          subtitle: describeRound(selectedRound),
        };

  return (
    <Section title="Play against">
      <PickerCard
        actionLabel="Change the round to play against"
        icon="ghost-outline"
        tone="comparison"
        {...selection}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title="Choose a round to beat"
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      >
        <SheetOption
          icon="ghost-off-outline"
          tone="neutral"
          {...NO_COMPARISON}
          isSelected={selectedRoundId === null}
          onPress={() => selectChoice('none')}
        />
        <SheetOption
          icon="crown"
          tone="accent"
          title="Your best round"
          subtitle={describeRound(bestRound)}
          isSelected={isBestSelected}
          onPress={() => selectChoice('best')}
        />
        {pages.data
          ?.filter(({ id }) => id !== best.roundId)
          .map(({ id, startedAt, totals }) => (
            <SheetOption
              key={id}
              icon="ghost-outline"
              tone="comparison"
              title={formatWeekdayDate(startedAt)}
              subtitle={describeTotals(totals)}
              isSelected={id === selectedRoundId}
              onPress={() => selectChoice({ roundId: id })}
            />
          ))}
        {!pages.isSuccess && !pages.isFetchNextPageError && <InlineQueryFallback query={pages} />}
        {pages.hasNextPage && <NextPageButton query={pages} />}
      </BottomSheet>
    </Section>
  );
}
