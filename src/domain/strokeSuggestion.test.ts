import {
  APPROACH,
  BUNKER_SHOT,
  buildHole,
  buildLoggedHole,
  CHIP,
  DRIVE,
  PUTT,
} from '@test/builders';

import { chooseClub, suggestStroke } from './strokeSuggestion';
import type { StrokeDetails } from './types';

it.each<[string, number, Partial<StrokeDetails>[], string]>([
  ['the first stroke', 4, [], 'tee driver full'],
  ['the first stroke', 3, [], 'tee iron7 full'],
  ['after a straight drive', 4, [DRIVE], 'fairway iron7 full'],
  ['after a short drive', 4, [{ ...DRIVE, direction: 'short' }], 'fairway iron7 full'],
  ['after a drive to the left', 4, [{ ...DRIVE, direction: 'left' }], 'rough iron7 full'],
  ['after two straight strokes', 5, [DRIVE, APPROACH], 'fairway iron7 full'],
  ['after a straight approach', 4, [DRIVE, APPROACH], 'green putter putt'],
  ['after a long approach', 4, [DRIVE, { direction: 'long' }], 'fringe sand_wedge chip'],
  [
    'after a short chip',
    4,
    [DRIVE, APPROACH, { ...CHIP, direction: 'short' }],
    'green putter putt',
  ],
  ['after a pitch', 5, [DRIVE, { swingType: 'pitch' }], 'green putter putt'],
  ['after a bunker shot', 3, [DRIVE, { ...BUNKER_SHOT, direction: 'left' }], 'green putter putt'],
  ['after a long putt', 3, [DRIVE, { ...PUTT, direction: 'long' }], 'green putter putt'],
])('suggests %s on a par %d', (_, par, strokes, expected) => {
  const { location, club, swingType, direction } = suggestStroke(
    buildLoggedHole(strokes, { par }),
    [],
  );

  expect(`${location} ${club} ${swingType} ${direction}`).toBe(`${expected} straight`);
});

describe('club history', () => {
  const usage = { holeNumber: 1, strokeNumber: 1, location: 'tee', club: 'wood3' } as const;

  it('suggests the club last used for the same stroke and location', () => {
    expect(suggestStroke(buildHole(), [usage]).club).toBe('wood3');
  });

  it.each([{ holeNumber: 2 }, { strokeNumber: 2 }, { location: 'rough' as const }])(
    'ignores a usage with %j',
    (difference) => {
      expect(suggestStroke(buildHole(), [{ ...usage, ...difference }]).club).toBe('driver');
    },
  );
});

describe('choices', () => {
  it('re-suggests club and swing type for a chosen location', () => {
    expect(suggestStroke(buildHole(), [], { location: 'bunker' })).toMatchObject({
      club: 'sand_wedge',
      swingType: 'bunker',
    });
  });

  it('keeps a club and swing type that the golfer has set', () => {
    const choices = { location: 'bunker', club: 'iron9', swingType: 'punch' } as const;

    expect(suggestStroke(buildHole(), [], choices)).toMatchObject(choices);
  });

  it('selects a putt for the putter', () => {
    expect(
      suggestStroke(buildHole(), [], chooseClub({ swingType: 'half' }, 'putter')).swingType,
    ).toBe('putt');
  });

  it('deselects the putt when the putter is replaced', () => {
    expect(
      suggestStroke(buildHole(), [], chooseClub({ ...PUTT, location: 'fringe' }, 'iron8'))
        .swingType,
    ).toBe('chip');
  });
});
