import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { MIN_ROUNDS_PER_CONDITION, type RoundAverages } from '@/domain/insights/averages';
import type { Insights } from '@/domain/insights/insights';
import { HANDICAP_POINTS } from '@/domain/insights/scoringBreakdown';
import { describeMood, WEATHER_LABELS } from '@/format/labels';
import { formatAverage } from '@/format/scores';
import { type IconName, MOOD_ICONS, WEATHER_ICONS } from '@/theme/icons';

import { BarRow } from './BarRow';

export function ConditionsCard({
  weatherAverages,
  moodAverages,
}: Pick<Insights, 'weatherAverages' | 'moodAverages'>): ReactNode {
  const maxValue = Math.max(
    HANDICAP_POINTS,
    ...[...weatherAverages, ...moodAverages].map((average) => average.points),
  );

  function renderRow(
    label: string,
    icon: IconName,
    { points, roundCount }: RoundAverages,
  ): ReactNode {
    return (
      <BarRow
        key={label}
        icon={icon}
        label={`${label} · ${roundCount} rounds`}
        value={points}
        valueText={formatAverage(points)}
        maxValue={maxValue}
      />
    );
  }

  return (
    <Card>
      <CardHeader
        title="Weather and mood"
        subtitle={`Points per 18 holes, from ${MIN_ROUNDS_PER_CONDITION} or more rounds each`}
      />
      {weatherAverages.map((average) =>
        renderRow(WEATHER_LABELS[average.value], WEATHER_ICONS[average.value], average),
      )}
      {weatherAverages.length > 0 && moodAverages.length > 0 && <Divider bold />}
      {moodAverages.map((average) =>
        renderRow(describeMood(average.value), MOOD_ICONS[average.value], average),
      )}
    </Card>
  );
}
