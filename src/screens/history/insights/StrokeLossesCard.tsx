import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import type { LossCategory, StrokeLoss } from '@/domain/insights/strokeLosses';
import { formatAverage } from '@/format/scores';
import { formatCount } from '@/format/text';

import { BarRow } from './BarRow';

const LOSS_LABELS: Record<LossCategory, string> = {
  putts: 'Putts after the second',
  penalties: 'Penalties',
  chips: 'Second chips and pitches',
  bunkerShots: 'Second tries from sand',
};

interface StrokeLossesCardProps {
  losses: readonly StrokeLoss[];
  loggedHoleCount: number;
}

export function StrokeLossesCard({ losses, loggedHoleCount }: StrokeLossesCardProps): ReactNode {
  const maxValue = Math.max(...losses.map((loss) => loss.strokesPerEighteenHoles));
  return (
    <Card>
      <CardHeader
        title="Where strokes go"
        subtitle={`Per 18 holes, from ${formatCount(loggedHoleCount, 'hole')} logged in detail`}
      />
      {losses.map(({ category, strokesPerEighteenHoles: value }) => (
        <BarRow
          key={category}
          label={LOSS_LABELS[category]}
          value={value}
          valueText={formatAverage(value)}
          maxValue={maxValue}
        />
      ))}
    </Card>
  );
}
