import { buildRound, CHIP, DRIVE, PUTT, repeatValue } from '@test/builders';

import { listFinishWarnings } from './round';

describe('createRound', () => {
  it('uses the ratings of the setup, not of the course', () => {
    expect(buildRound({ courseRating: 72, slopeRating: 113 })).toMatchObject({
      courseRatingUsed: 72,
      slopeUsed: 113,
      playingHandicap: 18,
    });
  });

  it('distinguishes a teammate without a handicap from an index of 0', () => {
    const round = buildRound({ teammates: [{ name: 'Theo' }, { name: 'Anna', handicapIndex: 0 }] });

    expect(round.teammates.map((teammate) => teammate.playingHandicap)).toEqual([null, -1]);
  });
});

describe('listFinishWarnings', () => {
  it('lists logged holes whose last stroke is not a putt', () => {
    const round = buildRound({ scores: [[DRIVE, PUTT], 5, [DRIVE, CHIP]] });

    expect(listFinishWarnings(round).holeNumbersWithoutPutt).toEqual([3]);
  });

  it('lists the missing scores of each teammate', () => {
    const round = buildRound({
      teammates: [
        { name: 'Anna', scores: repeatValue(5, 18) },
        { name: 'Theo', scores: repeatValue(5, 16) },
      ],
    });

    expect(listFinishWarnings(round).incompleteTeammates).toEqual([
      { name: 'Theo', unscoredHoleNumbers: [17, 18] },
    ]);
  });
});
