import { fireEvent, screen } from '@testing-library/react-native';

import type { Round } from '@/domain/types';
import { buildFinishedRound, buildRound, DRIVE, PUTT, repeatValue } from '@test/builders';
import {
  fillField,
  getByRole,
  moveToBackground,
  pressButton,
  selectOption,
} from '@test/interactions';
import { renderApp } from '@test/renderApp';

/** Finishes a round of 88 whose first hole is logged. */
async function finishRound(earlierRounds: Round[] = []) {
  const round = buildRound({ scores: [[DRIVE, PUTT, PUTT], ...repeatValue(5, 17)] });
  const app = await renderApp({ rounds: [...earlierRounds, round] });
  await pressButton('Finish');
  return { ...app, readStoredRound: () => app.rounds.findRound(round.id) };
}

it.each([
  ['Your best here', 4],
  ['Equals your best', 3],
  ['Round complete', 2],
])('has the headline "%s" when that is true', async (headline, earlierFirstHole) => {
  await finishRound([buildFinishedRound({ scores: [earlierFirstHole] })]);

  expect(getByRole('heading', headline)).toBeOnTheScreen();
});

it('says how many holes the putt total covers', async () => {
  await finishRound();

  expect(
    screen.getByText('Putts and statistics cover the 1 hole logged in detail'),
  ).toBeOnTheScreen();
});

it('stores a change of weather and mood', async () => {
  const { readStoredRound } = await finishRound();

  await selectOption('Rain');
  await selectOption('Great');

  expect(await readStoredRound()).toMatchObject({ weather: 'rain', mood: 'great' });
});

describe('the round note', () => {
  it('is saved as it is typed', async () => {
    const { readStoredRound } = await finishRound();

    await fillField('Round note', 'Putted well');

    expect((await readStoredRound())?.note).toBe('Putted well');
  });

  it('is saved at once when the app goes to the background', async () => {
    const { readStoredRound } = await finishRound();
    fireEvent.changeText(screen.getByLabelText('Round note'), 'Putted well');

    await moveToBackground();

    expect((await readStoredRound())?.note).toBe('Putted well');
  });

  it('stays on screen if it cannot be saved on Done', async () => {
    const { driver } = await finishRound();
    driver.setReadOnly(true);
    await fillField('Round note', 'Putted well');

    await pressButton('Done');

    expect(screen.getByLabelText('Round note')).toHaveDisplayValue('Putted well');
  });
});
