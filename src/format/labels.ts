import type {
  BallLocation,
  Club,
  Direction,
  Mood,
  RoundStatus,
  StrokeDetails,
  SwingType,
  Weather,
} from '@/domain/types';

import { joinDetails } from './text';

export const CLUB_LABELS: Record<Club, string> = {
  driver: 'Driver',
  wood3: '3 wood',
  wood4: '4 wood',
  wood5: '5 wood',
  hybrid: 'Hybrid',
  iron3: '3 iron',
  iron4: '4 iron',
  iron5: '5 iron',
  iron6: '6 iron',
  iron7: '7 iron',
  iron8: '8 iron',
  iron9: '9 iron',
  pitching_wedge: 'Pitching wedge',
  gap_wedge: 'Gap wedge',
  sand_wedge: 'Sand wedge',
  lob_wedge: 'Lob wedge',
  putter: 'Putter',
};

export const CLUB_ABBREVIATIONS: Record<Club, string> = {
  driver: 'Driver',
  wood3: '3W',
  wood4: '4W',
  wood5: '5W',
  hybrid: 'Hybrid',
  iron3: '3i',
  iron4: '4i',
  iron5: '5i',
  iron6: '6i',
  iron7: '7i',
  iron8: '8i',
  iron9: '9i',
  pitching_wedge: 'PW',
  gap_wedge: 'GW',
  sand_wedge: 'SW',
  lob_wedge: 'LW',
  putter: 'Putter',
};

export const SWING_TYPE_LABELS: Record<SwingType, string> = {
  full: 'Full',
  half: 'Half',
  punch: 'Punch',
  pitch: 'Pitch',
  chip: 'Chip',
  bunker: 'Bunker',
  putt: 'Putt',
};

export const LOCATION_LABELS: Record<BallLocation, string> = {
  tee: 'Tee',
  fairway: 'Fairway',
  rough: 'Rough',
  bunker: 'Bunker',
  fringe: 'Fringe',
  green: 'Green',
  water: 'Water',
  out_of_bounds: 'Out of bounds',
};

export const DIRECTION_LABELS: Record<Direction, string> = {
  left: 'Left',
  straight: 'Straight',
  right: 'Right',
  short: 'Short',
  long: 'Long',
};

export const WEATHER_LABELS: Record<Weather, string> = {
  sunny: 'Sunny',
  cloudy: 'Cloudy',
  windy: 'Windy',
  rain: 'Rain',
  cold: 'Cold',
  hot: 'Hot',
};

export const MOOD_LABELS: Record<Mood, string> = {
  great: 'Great',
  good: 'Good',
  neutral: 'Neutral',
  poor: 'Poor',
  bad: 'Bad',
};

export const STATUS_LABELS: Record<RoundStatus, string> = {
  in_progress: 'In progress',
  paused: 'Paused',
  finished: 'Finished',
};

export function describeMood(mood: Mood): string {
  return `Felt ${MOOD_LABELS[mood].toLowerCase()}`;
}

/** Returns "Tee · Full · Right". */
export function describeStroke({ location, swingType, direction }: StrokeDetails): string {
  return joinDetails(
    LOCATION_LABELS[location],
    SWING_TYPE_LABELS[swingType],
    DIRECTION_LABELS[direction],
  );
}
