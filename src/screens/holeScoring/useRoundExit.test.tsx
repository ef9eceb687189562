import { screen } from '@testing-library/react-native';

import { buildRound, CHIP, DRIVE, repeatValue } from '@test/builders';
import { getByRole, pressButton, pressSystemBack } from '@test/interactions';
import { renderApp } from '@test/renderApp';

it('pauses on the system back action', async () => {
  const { rounds } = await renderApp({ rounds: [buildRound()] });

  await pressSystemBack();

  expect(getByRole('button', 'Continue')).toBeOnTheScreen();
  expect((await rounds.findActiveRound())?.status).toBe('paused');
});

it.each(['Pause', 'Finish'])(
  'stays on the hole if %s is pressed while an edit is unsaved',
  async (buttonName) => {
    const { driver } = await renderApp({ rounds: [buildRound({ scores: repeatValue(5, 18) })] });
    driver.setReadOnly(true);
    await pressButton('One more for Sam');

    await pressButton(buttonName);

    expect(screen.getByLabelText('Sam: 6 strokes')).toBeOnTheScreen();
  },
);

it('finishes once on a double tap', async () => {
  await renderApp({ rounds: [buildRound({ scores: repeatValue(5, 18) })] });

  await pressButton('Finish', 2);
  await pressButton('Done');

  expect(getByRole('button', /^Heron Creek.*Finished/)).toBeOnTheScreen();
});

describe('finishing with an unscored hole', () => {
  const round = buildRound({ currentHole: 18, scores: [null, ...repeatValue(5, 17)] });

  it('says what picking up would enter', async () => {
    await renderApp({ rounds: [round] });

    await pressButton('Finish');

    expect(screen.getByText(/7 strokes on hole 1$/)).toBeOnTheScreen();
  });

  it('offers to go to that hole', async () => {
    await renderApp({ rounds: [round] });
    await pressButton('Finish');

    await pressButton('Go to hole 1');

    expect(getByRole('heading', 'Hole 1')).toBeOnTheScreen();
  });

  it('can score it as net double bogey and finish', async () => {
    const { rounds } = await renderApp({ rounds: [round] });
    await pressButton('Finish');

    await pressButton('Score as picked up');

    const storedRound = await rounds.findRound(round.id);
    expect([storedRound?.status, storedRound?.holes[0]?.quickStrokes]).toEqual(['finished', 7]);
  });
});

it('lists missing teammate scores and holes without a final putt, and can finish anyway', async () => {
  const round = buildRound({
    scores: [[DRIVE, CHIP], ...repeatValue(5, 17)],
    teammates: [{ name: 'Theo', scores: [5, 5, 5] }],
  });
  await renderApp({ rounds: [round] });

  await pressButton('Finish');
  expect(
    screen.getByText(/Theo has no score on holes 4–18\..*hole 1 is not a putt/s),
  ).toBeOnTheScreen();
  await pressButton('Finish anyway');

  expect(screen.getByText('First round here')).toBeOnTheScreen();
});
