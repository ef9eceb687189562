import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { calculateStrokesAhead } from '@/domain/comparison';
import { findGolferPosition, rankStandings } from '@/domain/leaderboard';
import { sumGolferScores } from '@/domain/scoring';
import type { Round } from '@/domain/types';
import { formatShortDate } from '@/format/dates';
import { formatOrdinalRank } from '@/format/rounds';
import { formatGrossLabel } from '@/format/scores';

import { Badge } from '../Badge';
import { Card } from '../Card';
import { Row } from '../Layout';
import { StatRow } from '../StatRow';
import { listTotalStatistics } from './totalStatistics';

function describeComparison(round: Round, comparisonRound: Round): string {
  const strokesAhead = calculateStrokesAhead(round, comparisonRound) ?? 0;
  const date = formatShortDate(comparisonRound.startedAt);
  if (strokesAhead === 0) {
    return `Level with ${date}`;
  }
  return strokesAhead > 0
    ? `${strokesAhead} better than ${date}`
    : `${-strokesAhead} more than ${date}`;
}

interface TotalsCardProps {
  round: Round;
  comparisonRound: Round | null;
}

/** Gross, net and points in large numerals and, for a finished round, its results. */
export function TotalsCard({ round, comparisonRound }: TotalsCardProps): ReactNode {
  const totals = sumGolferScores(round.holes);
  const position = findGolferPosition(rankStandings(round));
  const isWinner = position?.rank === 1;
  return (
    <Card style={styles.card}>
      <StatRow isLarge statistics={listTotalStatistics(totals, formatGrossLabel(totals))} />
      {round.status === 'finished' && (position || comparisonRound) && (
        <Row wraps gap={6} justify="center">
          {position && (
            <Badge
              tone={isWinner ? 'accent' : 'tonal'}
              icon={isWinner ? 'crown' : 'podium'}
              label={`${formatOrdinalRank(position)} of ${position.rankedPlayerCount}`}
            />
          )}
          {comparisonRound && (
            <Badge
              tone="comparison"
              icon="ghost-outline"
              label={describeComparison(round, comparisonRound)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
});
