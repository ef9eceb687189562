import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { Direction, Mood, RoundStatus, Weather } from '@/domain/types';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const DIRECTION_ICONS: Record<Direction, IconName> = {
  left: 'arrow-top-left',
  straight: 'arrow-up',
  right: 'arrow-top-right',
  short: 'chevron-double-down',
  long: 'chevron-double-up',
};

export const WEATHER_ICONS: Record<Weather, IconName> = {
  sunny: 'weather-sunny',
  cloudy: 'weather-cloudy',
  windy: 'weather-windy',
  rain: 'weather-pouring',
  cold: 'snowflake',
  hot: 'thermometer',
};

export const MOOD_ICONS: Record<Mood, IconName> = {
  great: 'emoticon-excited-outline',
  good: 'emoticon-happy-outline',
  neutral: 'emoticon-neutral-outline',
  poor: 'emoticon-sad-outline',
  bad: 'emoticon-frown-outline',
};

export const STATUS_ICONS: Record<RoundStatus, IconName> = {
  in_progress: 'play',
  paused: 'pause',
  finished: 'check',
};
