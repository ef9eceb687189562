import { createRound, type RoundSetup } from '@/domain/round';
import { DEFAULT_PUTT } from '@/domain/strokeSuggestion';
import type { Round, RoundHole, Stroke, StrokeDetails } from '@/domain/types';

import { HERON_CREEK } from './courses';

let idCount = 0;

export function createTestId() {
  idCount += 1;
  return `id-${String(idCount).padStart(8, '0')}`;
}

export function repeatValue<Value>(value: Value, count: number): Value[] {
  return Array(count).fill(value);
}

export function buildStroke(overrides: Partial<Stroke> = {}): Stroke {
  return {
    id: createTestId(),
    club: 'iron7',
    swingType: 'full',
    location: 'fairway',
    direction: 'straight',
    penalty: false,
    note: '',
    ...overrides,
  };
}

export const DRIVE = { club: 'driver', location: 'tee' } as const;
export const APPROACH = { club: 'iron7', location: 'fairway' } as const;
export const CHIP = { club: 'sand_wedge', location: 'fringe', swingType: 'chip' } as const;
export const BUNKER_SHOT = { club: 'sand_wedge', location: 'bunker', swingType: 'bunker' } as const;
export const PUTT = DEFAULT_PUTT;

export function buildHole(overrides: Partial<RoundHole> = {}): RoundHole {
  return {
    id: createTestId(),
    number: 1,
    par: 4,
    strokeIndex: 1,
    strokesReceived: 1,
    quickStrokes: null,
    strokes: [],
    teammateStrokes: {},
    ...overrides,
  };
}

export function buildLoggedHole(
  strokes: Partial<StrokeDetails>[],
  overrides: Partial<RoundHole> = {},
) {
  return buildHole({ strokes: strokes.map((stroke) => buildStroke(stroke)), ...overrides });
}

/** A quick count, a list of strokes, or null for an unscored hole. */
type HoleEntry = number | Partial<StrokeDetails>[] | null;

export interface RoundOptions
  extends
    Partial<Omit<RoundSetup, 'teammates'>>,
    Partial<Pick<Round, 'startedAt' | 'status' | 'currentHole' | 'note'>> {
  scores?: readonly HoleEntry[];
  teammates?: { name: string; handicapIndex?: number; scores?: (number | null)[] }[];
}

/** Builds a round in progress at Heron Creek, off 20, unless `options` says otherwise. */
export function buildRound(options: RoundOptions = {}): Round {
  const {
    course = HERON_CREEK,
    startedAt = '2027-06-12T14:00:00.000Z',
    status = 'in_progress',
    currentHole = 1,
    note = '',
    scores = [],
    teammates = [],
    ...setup
  } = options;
  const round = createRound(
    {
      course,
      courseRating: course.courseRating,
      slopeRating: course.slopeRating,
      handicapIndex: 18,
      teammates: teammates.map(({ name, handicapIndex = null }) => ({ name, handicapIndex })),
      compareRoundId: null,
      weather: 'sunny',
      mood: 'neutral',
      ...setup,
    },
    startedAt,
    createTestId,
  );
  const holes = round.holes.map((hole, holeIndex) => {
    const entry = scores[holeIndex];
    const teammateEntries = round.teammates.map(({ id }, index) => [
      id,
      teammates[index]?.scores?.[holeIndex],
    ]);
    return {
      ...hole,
      quickStrokes: typeof entry === 'number' ? entry : null,
      strokes: Array.isArray(entry) ? entry.map((stroke) => buildStroke(stroke)) : [],
      teammateStrokes: Object.fromEntries(teammateEntries.filter(([, count]) => count)),
    };
  });
  return {
    ...round,
    holes,
    status,
    currentHole,
    note,
    finishedAt: status === 'finished' ? startedAt : null,
  };
}

/** Builds a round finished on 22 May 2027. A hole without an entry in `scores` is a bogey. */
export function buildFinishedRound({ scores = [], ...options }: RoundOptions = {}): Round {
  const { holes } = options.course ?? HERON_CREEK;
  return buildRound({
    status: 'finished',
    startedAt: '2027-05-22T14:00:00.000Z',
    scores: holes.map((hole, index) => scores[index] ?? hole.par + 1),
    ...options,
  });
}
