import type { ReactNode } from 'react';

import type { Standing } from '@/domain/leaderboard';
import { isScored, splitIntoNines } from '@/domain/scoring';
import type { Round } from '@/domain/types';
import { formatDayAndMonth } from '@/format/dates';
import { formatCompetitorName } from '@/format/rounds';
import { buildHeaderRow, buildParRow, buildStrokesRow } from '@/format/scoreRows';
import { useGolferName } from '@/hooks/queries';

import { Card } from '../Card';
import { Section } from '../Section';
import { ScoreGrid } from './ScoreGrid';

interface StandingsGridProps {
  round: Round;
  standings: readonly Standing[];
}

/** Every player's scores, for each nine that has a score or the current hole. */
export function StandingsGrid({ round, standings }: StandingsGridProps): ReactNode {
  const golferName = useGolferName();
  return (
    <Section title="Hole by hole">
      <Card isFlush>
        {splitIntoNines(round.holes).map((holes, nineIndex) => {
          const cards = standings.map(({ competitor, scores }) => ({
            label:
              competitor.kind === 'comparison'
                ? formatDayAndMonth(competitor.startedAt)
                : formatCompetitorName(competitor, golferName),
            scores: splitIntoNines(scores)[nineIndex] ?? [],
          }));
          const isVisible =
            holes.some((hole) => hole.number === round.currentHole) ||
            cards.some((card) => card.scores.some(isScored));
          const strokeRows = cards.map((card) => buildStrokesRow(card.label, card.scores));
          return (
            isVisible && (
              <ScoreGrid
                key={nineIndex}
                rows={[buildHeaderRow(holes), buildParRow(holes), ...strokeRows]}
              />
            )
          );
        })}
      </Card>
    </Section>
  );
}
