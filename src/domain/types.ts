export const CLUBS = [
  'driver',
  'wood3',
  'wood4',
  'wood5',
  'hybrid',
  'iron3',
  'iron4',
  'iron5',
  'iron6',
  'iron7',
  'iron8',
  'iron9',
  'pitching_wedge',
  'gap_wedge',
  'sand_wedge',
  'lob_wedge',
  'putter',
] as const;
export const SWING_TYPES = ['full', 'half', 'punch', 'pitch', 'chip', 'bunker', 'putt'] as const;
export const BALL_LOCATIONS = [
  'tee',
  'fairway',
  'rough',
  'bunker',
  'fringe',
  'green',
  'water',
  'out_of_bounds',
] as const;
export const DIRECTIONS = ['left', 'straight', 'right', 'short', 'long'] as const;
export const WEATHER_TYPES = ['sunny', 'cloudy', 'windy', 'rain', 'cold', 'hot'] as const;
export const MOODS = ['great', 'good', 'neutral', 'poor', 'bad'] as const;

export type Club = (typeof CLUBS)[number];
export type SwingType = (typeof SWING_TYPES)[number];
export type BallLocation = (typeof BALL_LOCATIONS)[number];
export type Direction = (typeof DIRECTIONS)[number];
export type Weather = (typeof WEATHER_TYPES)[number];
export type Mood = (typeof MOODS)[number];
export type RoundStatus = 'in_progress' | 'paused' | 'finished';

/** An ISO 8601 instant in UTC. Timestamps sort chronologically as strings. */
export type Timestamp = string;
export type IdGenerator = () => string;

export interface Player {
  /** Empty until the golfer enters a name. */
  name: string;
  /** Negative for a plus handicap; null until the golfer enters an index. */
  handicapIndex: number | null;
}

export interface CourseHole {
  number: number;
  par: number;
  strokeIndex: number;
}

export interface CourseRatings {
  courseRating: number;
  slopeRating: number;
}

export interface CourseDetails extends CourseRatings {
  name: string;
  teeName: string;
  holes: readonly CourseHole[];
}

export interface Course extends CourseDetails {
  id: string;
  archived: boolean;
  /** The number of rounds on the course, finished or not. */
  roundCount: number;
}

export interface StrokeDetails {
  club: Club;
  swingType: SwingType;
  /** Where the ball was before the stroke. */
  location: BallLocation;
  direction: Direction;
  penalty: boolean;
  note: string;
}

export interface Stroke extends StrokeDetails {
  id: string;
}

export interface RoundHole extends CourseHole {
  id: string;
  strokesReceived: number;
  /** The golfer's count when `strokes` is empty, otherwise null. */
  quickStrokes: number | null;
  strokes: readonly Stroke[];
  /** Stroke counts by teammate id. A teammate without a score has no entry. */
  teammateStrokes: Readonly<Record<string, number>>;
}

export interface TeammateDetails {
  name: string;
  /** Null means no handicap, which is distinct from an index of 0. */
  handicapIndex: number | null;
}

export interface Teammate extends TeammateDetails {
  id: string;
  playingHandicap: number | null;
}

/** Every course value in a round is frozen at its start, except `courseName`. */
export interface Round {
  id: string;
  courseId: string;
  courseName: string;
  teeName: string;
  startedAt: Timestamp;
  finishedAt: Timestamp | null;
  status: RoundStatus;
  handicapIndexUsed: number;
  courseRatingUsed: number;
  slopeUsed: number;
  playingHandicap: number;
  compareRoundId: string | null;
  currentHole: number;
  weather: Weather;
  mood: Mood;
  note: string;
  holes: readonly RoundHole[];
  teammates: readonly Teammate[];
}
