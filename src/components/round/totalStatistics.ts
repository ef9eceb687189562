import { calculateStrokesAhead } from '@/domain/comparison';
import { type ScoreTotals, sumGolferScores } from '@/domain/scoring';
import type { Round } from '@/domain/types';
import { formatShortDate } from '@/format/dates';
import { formatScore, formatStrokesAhead } from '@/format/scores';

import type { Statistic } from '../StatRow';

export function listTotalStatistics(totals: ScoreTotals | null, grossLabel = 'Gross'): Statistic[] {
  return [
    { label: grossLabel, value: formatScore(totals?.gross) },
    { label: 'Net', value: formatScore(totals?.net) },
    { label: 'Points', value: formatScore(totals?.points), color: 'primary' },
  ];
}

/** Returns gross, net and points so far and, with a `comparisonRound`, the difference from it. */
export function listRunningStatistics(round: Round, comparisonRound: Round | null): Statistic[] {
  const statistics = listTotalStatistics(sumGolferScores(round.holes));
  if (comparisonRound) {
    const strokesAhead = calculateStrokesAhead(round, comparisonRound);
    const preposition = strokesAhead !== null && strokesAhead > 0 ? 'of' : 'vs';
    statistics.push({
      label: `${preposition} ${formatShortDate(comparisonRound.startedAt)}`,
      value: formatStrokesAhead(strokesAhead),
      color: 'comparison',
    });
  }
  return statistics;
}
