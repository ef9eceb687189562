import {
  BALL_LOCATIONS,
  CLUBS,
  DIRECTIONS,
  MOODS,
  SWING_TYPES,
  WEATHER_TYPES,
} from '@/domain/types';
import { buildFinishedRound, buildRound, DRIVE, PUTT } from '@test/builders';
import { HERON_CREEK, WOBURN } from '@test/courses';
import { openTestDatabase } from '@test/testDatabase';

const detailedRound = buildFinishedRound({
  handicapIndex: -2.4,
  note: 'Line one\n"Line two" \\ ⛳',
  scores: [[{ ...DRIVE, penalty: true, note: '</td><script>' }, PUTT], 6],
  teammates: [{ name: 'Zoë', handicapIndex: 12.4, scores: [5, null, 3] }, { name: 'Theo' }],
});

it('reads back a round exactly as it was inserted', async () => {
  const { rounds } = await openTestDatabase({ rounds: [detailedRound] });

  expect(await rounds.findRound(detailedRound.id)).toEqual(detailedRound);
});

it.each([
  ['club', CLUBS],
  ['swingType', SWING_TYPES],
  ['location', BALL_LOCATIONS],
  ['direction', DIRECTIONS],
])('stores every %s of a stroke', async (field, values) => {
  const round = buildRound({ scores: values.map((value) => [{ [field]: value }]) });
  const { rounds } = await openTestDatabase({ rounds: [round] });

  expect(await rounds.findActiveRound()).toEqual(round);
});

it.each([
  ['weather', WEATHER_TYPES],
  ['mood', MOODS],
] as const)('stores every %s of a round', async (field, values) => {
  const { rounds } = await openTestDatabase({
    rounds: values.map((value) => buildFinishedRound({ [field]: value })),
  });

  expect((await rounds.listRounds({}, 10)).map((round) => round[field]).reverse()).toEqual(values);
});

it('changes nothing when an update is repeated', async () => {
  const { rounds } = await openTestDatabase({ rounds: [detailedRound] });

  await rounds.updateRound(detailedRound, detailedRound.holes);

  expect(await rounds.findRound(detailedRound.id)).toEqual(detailedRound);
});

describe('insertRound', () => {
  const pausedRound = buildRound({ status: 'paused', scores: [5] });

  it('refuses a second active round', async () => {
    const { rounds } = await openTestDatabase({ rounds: [pausedRound] });

    await expect(rounds.insertRound(buildRound())).rejects.toThrow('UNIQUE');
  });

  it('replaces the abandoned round', async () => {
    const { rounds } = await openTestDatabase({ rounds: [pausedRound] });
    const newRound = buildRound();

    await rounds.insertRound(newRound, pausedRound.id);

    expect(await rounds.listRounds({}, 10)).toEqual([newRound]);
  });

  it('keeps the abandoned round if the new one cannot be stored', async () => {
    const { rounds } = await openTestDatabase({ rounds: [pausedRound] });

    await expect(
      rounds.insertRound(buildRound({ course: WOBURN }), pausedRound.id),
    ).rejects.toThrow('FOREIGN KEY');

    expect(await rounds.findActiveRound()).toEqual(pausedRound);
  });

  it('refuses a fourth teammate', async () => {
    const { rounds } = await openTestDatabase();
    const teammates = ['A', 'B', 'C', 'D'].map((name) => ({ name }));

    await expect(rounds.insertRound(buildRound({ teammates }))).rejects.toThrow('CHECK');
  });

  it('saves only the first handicap index to the profile', async () => {
    const { player } = await openTestDatabase({
      player: null,
      rounds: [buildFinishedRound({ handicapIndex: 22 }), buildRound({ handicapIndex: 30 })],
    });

    expect(await player.getPlayer()).toEqual({ name: '', handicapIndex: 22 });
  });
});

describe('removeRound', () => {
  it('leaves no hole, stroke or teammate rows', async () => {
    const { rounds, driver } = await openTestDatabase({ rounds: [detailedRound] });

    await rounds.removeRound(detailedRound.id);

    expect(driver.dumpTables()).toMatchObject({
      rounds: [],
      round_holes: [],
      strokes: [],
      teammates: [],
      teammate_holes: [],
    });
  });

  it('clears the comparison of a round that was played against it', async () => {
    const laterRound = buildRound({ compareRoundId: detailedRound.id });
    const { rounds } = await openTestDatabase({ rounds: [detailedRound, laterRound] });

    await rounds.removeRound(detailedRound.id);

    expect(await rounds.findRound(laterRound.id)).toEqual({ ...laterRound, compareRoundId: null });
  });
});

describe('listRounds', () => {
  it('pages through rounds with equal start times without a gap or a repeat', async () => {
    const storedRounds = [buildFinishedRound(), buildFinishedRound(), buildFinishedRound()];
    const { rounds } = await openTestDatabase({ rounds: storedRounds });

    const firstPage = await rounds.listRounds({}, 2);
    const secondPage = await rounds.listRounds({}, 2, firstPage.at(-1));

    expect([...firstPage, ...secondPage].reverse()).toEqual(storedRounds);
  });

  it('applies the course and status filters', async () => {
    const expected = buildFinishedRound();
    const { rounds } = await openTestDatabase({
      courses: [HERON_CREEK, WOBURN],
      rounds: [expected, buildFinishedRound({ course: WOBURN }), buildRound()],
    });

    expect(await rounds.listRounds({ courseId: HERON_CREEK.id, isFinishedOnly: true }, 10)).toEqual(
      [expected],
    );
  });
});
