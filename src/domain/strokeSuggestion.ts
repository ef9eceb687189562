import type { BallLocation, Club, RoundHole, StrokeDetails, SwingType } from './types';

/** The club last used for one stroke number from one location on one hole. */
export interface ClubUsage {
  holeNumber: number;
  strokeNumber: number;
  location: BallLocation;
  club: Club;
}

/** The fields that the golfer has set. The others are suggested. */
export type StrokeChoices = Partial<StrokeDetails>;

export const DEFAULT_PUTT: StrokeDetails = {
  club: 'putter',
  swingType: 'putt',
  location: 'green',
  direction: 'straight',
  penalty: false,
  note: '',
};

const SHORT_GAME_SWING_TYPES: readonly SwingType[] = ['chip', 'pitch', 'bunker', 'putt'];

/** True for a location that means that the previous stroke went there and may cost a penalty. */
export function isPenaltyLocation(location: BallLocation): boolean {
  return location === 'water' || location === 'out_of_bounds';
}

function suggestLocation({ strokes, par }: RoundHole): BallLocation {
  const previousStroke = strokes.at(-1);
  if (!previousStroke) {
    return 'tee';
  }
  const { swingType, direction } = previousStroke;
  if (SHORT_GAME_SWING_TYPES.includes(swingType)) {
    return 'green';
  }
  if (strokes.length + 1 <= par - 2) {
    return direction === 'left' || direction === 'right' ? 'rough' : 'fairway';
  }
  return direction === 'straight' ? 'green' : 'fringe';
}

function getDefaultClub(hole: RoundHole, location: BallLocation): Club {
  switch (location) {
    case 'tee':
      return hole.par === 3 ? 'iron7' : 'driver';
    case 'out_of_bounds':
      // A ball out of bounds is replayed from the same spot.
      return hole.strokes.at(-1)?.club ?? 'iron7';
    case 'fairway':
    case 'rough':
    case 'water':
      return 'iron7';
    case 'bunker':
    case 'fringe':
      return 'sand_wedge';
    case 'green':
      return 'putter';
  }
}

function suggestClub(
  hole: RoundHole,
  location: BallLocation,
  clubUsages: readonly ClubUsage[],
): Club {
  const lastUsage = clubUsages.find(
    (usage) =>
      usage.holeNumber === hole.number &&
      usage.strokeNumber === hole.strokes.length + 1 &&
      usage.location === location,
  );
  return lastUsage?.club ?? getDefaultClub(hole, location);
}

function suggestSwingType(location: BallLocation, club: Club): SwingType {
  if (club === 'putter') return 'putt';
  if (location === 'bunker') return 'bunker';
  return location === 'fringe' || location === 'green' ? 'chip' : 'full';
}

/** Returns the next stroke on `hole`: `choices`, with a suggestion for each field that it omits. */
export function suggestStroke(
  hole: RoundHole,
  clubUsages: readonly ClubUsage[],
  choices: StrokeChoices = {},
): StrokeDetails {
  const location = choices.location ?? suggestLocation(hole);
  const club = choices.club ?? suggestClub(hole, location, clubUsages);
  return {
    location,
    club,
    swingType: choices.swingType ?? suggestSwingType(location, club),
    direction: choices.direction ?? 'straight',
    penalty: choices.penalty ?? false,
    note: choices.note ?? '',
  };
}

/** Sets the club. A change to or from the putter clears the swing type, so that it is re-suggested. */
export function chooseClub(choices: StrokeChoices, club: Club): StrokeChoices {
  const isSwingTypeReset =
    club === 'putter' || (choices.club === 'putter' && choices.swingType === 'putt');
  return { ...choices, club, swingType: isSwingTypeReset ? undefined : choices.swingType };
}
