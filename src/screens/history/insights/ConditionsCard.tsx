import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { MIN_ROUNDS_PER_CONDITION } from '@/domain/insights/averages';
import type { Insights } from '@/domain/insights/insights';
import { HANDICAP_POINTS } from '@/domain/insights/scoringBreakdown';
import { describeMood, WEATHER_LABELS } from '@/format/labels';
import { formatAverage } from '@/format/scores';
import { MOOD_ICONS, WEATHER_ICONS } from '@/theme/icons';

import { BarRow } from './BarRow';

export function ConditionsCard({
  weatherAverages,
  moodAverages,
}: Pick<Insights, 'weatherAverages' | 'moodAverages'>): ReactNode {
  const rows = [
    ...weatherAverages.map((average) => ({
      ...average,
      label: WEATHER_LABELS[average.value],
      icon: WEATHER_ICONS[average.value],
    })),
    ...moodAverages.map((average) => ({
      ...average,
      label: describeMood(average.value),
      icon: MOOD_ICONS[average.value],
    })),
  ];
  const maxValue = Math.max(HANDICAP_POINTS, ...rows.map((row) => row.points));
  return (
    <Card>
      <CardHeader
        title="Weather and mood"
        subtitle={`Points per 18 holes, for each with ${MIN_ROUNDS_PER_CONDITION} or more rounds`}
      />
      {rows.map(({ label, icon, points, roundCount }) => (
        <BarRow
          key={label}
          icon={icon}
          label={`${label} · ${roundCount} rounds`}
          value={points}
          valueText={formatAverage(points)}
          maxValue={maxValue}
        />
      ))}
    </Card>
  );
}
