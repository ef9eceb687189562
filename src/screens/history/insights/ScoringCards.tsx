import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { StatRow } from '@/components/StatRow';
import type { BallStriking, Insights } from '@/domain/insights/insights';
import { formatAverage, formatPercent, NO_VALUE } from '@/format/scores';
import { formatCount } from '@/format/text';

import { BarRow } from './BarRow';

const SHARE_ROWS = [
  { key: 'birdieOrBetter', label: 'Birdie or better' },
  { key: 'par', label: 'Par' },
  { key: 'bogey', label: 'Bogey' },
  { key: 'doubleOrWorse', label: 'Double or worse' },
] as const;

export function ScoringCard({ insights }: { insights: Insights }): ReactNode {
  const { holeCount, roundCount, parAverages, scoreShares } = insights;
  return (
    <Card>
      <CardHeader
        title="Average score"
        subtitle={`From ${holeCount} holes in ${formatCount(roundCount, 'round')}`}
      />
      <StatRow
        statistics={parAverages.map(({ par, averageStrokeCount }) => ({
          label: `Par ${par}s`,
          value: formatAverage(averageStrokeCount),
        }))}
      />
      {SHARE_ROWS.map(({ key, label }) => (
        <BarRow
          key={key}
          label={label}
          value={scoreShares[key]}
          valueText={formatPercent(scoreShares[key])}
          maxValue={1}
        />
      ))}
    </Card>
  );
}

interface BallStrikingCardProps {
  ballStriking: BallStriking;
  loggedHoleCount: number;
}

export function BallStrikingCard({
  ballStriking,
  loggedHoleCount,
}: BallStrikingCardProps): ReactNode {
  const { fairwayShare, greenShare } = ballStriking;
  return (
    <Card>
      <CardHeader
        title="Tee to hole"
        subtitle={`Per 18 holes, from ${formatCount(loggedHoleCount, 'hole')} logged in detail`}
      />
      <StatRow
        statistics={[
          fairwayShare === null
            ? { label: 'Fairways', value: NO_VALUE }
            : {
                label: `Fairways (${formatPercent(fairwayShare)})`,
                value: formatAverage(ballStriking.fairwaysPerEighteenHoles),
              },
          {
            label: `Greens (${formatPercent(greenShare)})`,
            value: formatAverage(ballStriking.greensPerEighteenHoles),
          },
          { label: 'Putts', value: formatAverage(ballStriking.puttsPerEighteenHoles) },
        ]}
      />
    </Card>
  );
}
