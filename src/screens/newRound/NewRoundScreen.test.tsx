import { screen } from '@testing-library/react-native';

import { createRange } from '@/domain/collections';
import { buildFinishedRound, buildRound } from '@test/builders';
import { ANSTRUTHER, HERON_CREEK, WOBURN } from '@test/courses';
import {
  fillField,
  getByRole,
  listLabels,
  pressButton,
  selectOption,
  selectTab,
} from '@test/interactions';
import { renderApp } from '@test/renderApp';
import type { StoredData } from '@test/testDatabase';

async function openNewRound(data?: StoredData) {
  const app = await renderApp(data);
  await pressButton('New round');
  return app;
}

const bestRound = buildFinishedRound({
  course: WOBURN,
  scores: [3],
  startedAt: '2027-05-01T14:00:00.000Z',
});
const latestRound = buildFinishedRound({
  course: WOBURN,
  teammates: [{ name: 'Anna', handicapIndex: 12.4 }],
});
const history = { courses: [HERON_CREEK, WOBURN], rounds: [bestRound, latestRound] };

it('starts a repeat round in two taps, on the last course against the best round', async () => {
  const { rounds } = await openNewRound(history);

  await pressButton('Start round');

  expect(await rounds.findActiveRound()).toMatchObject({
    courseId: WOBURN.id,
    compareRoundId: bestRound.id,
    handicapIndexUsed: 18,
    weather: 'sunny',
    mood: 'neutral',
  });
});

it('starts one round on a double tap', async () => {
  const { rounds } = await openNewRound();

  await pressButton('Start round', 2);

  expect(await rounds.listRounds({}, 10)).toHaveLength(1);
  expect(screen.queryByRole('alert')).toBeNull();
});

it.each([
  ['None', null],
  ['Sat 22 May', latestRound.id],
])('plays against the choice "%s"', async (choice, expected) => {
  const { rounds } = await openNewRound(history);
  await pressButton(/^Change the round/);

  await selectOption(new RegExp(`^${choice}`));
  await pressButton('Start round');

  expect((await rounds.findActiveRound())?.compareRoundId).toBe(expected);
});

it('shows one error when older rounds fail to load', async () => {
  const { driver } = await openNewRound({
    rounds: createRange(0, 11).map(() => buildFinishedRound()),
  });
  await pressButton(/^Change the round/);
  jest.spyOn(driver, 'selectRows').mockRejectedValue(new Error('disk I/O error'));

  await pressButton('Show older rounds');

  expect(screen.getAllByText('Couldn’t load your earlier rounds.')).toHaveLength(1);
});

it('adds a recent teammate with their last index in one tap', async () => {
  await openNewRound(history);

  await pressButton('Add Anna');

  expect(screen.getByText('Index 12.4 · plays off 16')).toBeOnTheScreen();
});

it('applies an edited index and slope to that round alone', async () => {
  const { rounds, courses, player } = await openNewRound();
  await fillField('Your index', '10,0');
  await fillField('Slope', '113');

  await pressButton('Start round');

  expect((await rounds.findActiveRound())?.playingHandicap).toBe(9);
  expect((await courses.findCourse(HERON_CREEK.id))?.slopeRating).toBe(130);
  expect((await player.getPlayer()).handicapIndex).toBe(18);
});

it('asks about an 18-hole rating on 9 holes before starting', async () => {
  const { rounds } = await openNewRound({ courses: [{ ...ANSTRUTHER, courseRating: 63.4 }] });

  await pressButton('Start round');
  await pressButton('Use 31.7');

  expect((await rounds.findActiveRound())?.playingHandicap).toBe(9);
});

it('starts from an index that was just changed in Profile', async () => {
  await renderApp();
  await selectTab('Profile');
  await fillField('Handicap index', '9,5');
  await pressButton('Save');

  await pressButton('New round');

  expect(screen.getByLabelText('Your index')).toHaveDisplayValue('9.5');
});

it('hides an archived course', async () => {
  await openNewRound({ ...history, courses: [HERON_CREEK, { ...WOBURN, archived: true }] });

  await pressButton(/^Change course/);

  expect(listLabels('radio', /tees/)).toEqual(['Heron Creek, Yellow tees · 18 holes · Par 72']);
});

describe('with an active round', () => {
  const activeRound = buildRound({ status: 'paused', currentHole: 3, scores: [5, 6] });

  it('says how many scored holes would be deleted', async () => {
    await openNewRound({ rounds: [activeRound] });

    expect(screen.getByText(/with its 2 scored holes/)).toBeOnTheScreen();
  });

  it('can continue it', async () => {
    await openNewRound({ rounds: [activeRound] });

    await pressButton('Continue that round');

    expect(getByRole('heading', 'Hole 3')).toBeOnTheScreen();
  });

  it('keeps it when the golfer backs out of the form', async () => {
    const { rounds } = await openNewRound({ rounds: [activeRound] });

    await pressButton('Abandon and start new');
    await pressButton('Close');

    expect(await rounds.findActiveRound()).toEqual(activeRound);
  });

  it('deletes it when the new round starts', async () => {
    const { rounds } = await openNewRound({ rounds: [activeRound] });

    await pressButton('Abandon and start new');
    await pressButton('Start round');

    expect(await rounds.findRound(activeRound.id)).toBeNull();
  });
});
