import type { ReactNode } from 'react';

import { MOODS, type Round, WEATHER_TYPES } from '@/domain/types';
import { MOOD_LABELS, WEATHER_LABELS } from '@/format/labels';
import { MOOD_ICONS, WEATHER_ICONS } from '@/theme/icons';

import { OptionGrid } from '../OptionGrid';

type Conditions = Pick<Round, 'weather' | 'mood'>;

interface ConditionPickersProps extends Conditions {
  moodTitle: string;
  onChange: (conditions: Partial<Conditions>) => void;
}

export function ConditionPickers({
  weather,
  mood,
  moodTitle,
  onChange,
}: ConditionPickersProps): ReactNode {
  return (
    <>
      <OptionGrid
        title="Weather"
        options={WEATHER_TYPES}
        labels={WEATHER_LABELS}
        icons={WEATHER_ICONS}
        columnCount={6}
        value={weather}
        onChange={(value) => onChange({ weather: value })}
      />
      <OptionGrid
        title={moodTitle}
        options={MOODS}
        labels={MOOD_LABELS}
        icons={MOOD_ICONS}
        columnCount={5}
        value={mood}
        onChange={(value) => onChange({ mood: value })}
      />
    </>
  );
}
