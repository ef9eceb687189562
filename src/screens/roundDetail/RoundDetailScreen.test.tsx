import { screen } from '@testing-library/react-native';

import { buildFinishedRound, buildRound, DRIVE, PUTT } from '@test/builders';
import { getByRole, pressButton, pressSystemBack, selectTab } from '@test/interactions';
import { renderApp } from '@test/renderApp';

const finishedRound = buildFinishedRound({
  currentHole: 18,
  scores: [7, [{ ...DRIVE, note: 'Caught it heavy' }, PUTT]],
});
const activeRound = buildRound({
  status: 'paused',
  currentHole: 2,
  compareRoundId: finishedRound.id,
  scores: [5],
});

async function openRoundDetail(name = /Finished/) {
  const app = await renderApp({ rounds: [finishedRound, activeRound] });
  await selectTab('History');
  await pressButton(name);
  return app;
}

async function addStrokeToFirstHole() {
  await pressButton('Edit');
  await pressButton('One more for Sam');
  await pressButton('Done');
  await pressButton('Done');
}

it('shows a stroke with its note', async () => {
  await openRoundDetail();

  await selectTab('Strokes');

  expect(screen.getByText('“Caught it heavy”')).toBeOnTheScreen();
});

it('resumes a paused round', async () => {
  await openRoundDetail(/Paused/);

  await pressButton('Resume');

  expect(getByRole('heading', 'Hole 2')).toBeOnTheScreen();
});

describe('after an edit', () => {
  it('shows the new total here and in History', async () => {
    await openRoundDetail();

    await addStrokeToFirstHole();

    expect(screen.getByLabelText('Gross (+17): 89')).toBeOnTheScreen();
    await pressButton('Back');
    expect(getByRole('button', /Gross 89.*Finished/)).toBeOnTheScreen();
  });

  it('updates the comparison in the active round', async () => {
    await openRoundDetail();

    await addStrokeToFirstHole();

    await pressButton('Back');
    await selectTab('Home');
    await pressButton('Continue');
    expect(screen.getByText('3 ahead')).toBeOnTheScreen();
  });

  it('warns about a half-logged hole on the system back action', async () => {
    await openRoundDetail();
    await pressButton('Edit');
    await pressButton('Next hole');
    await pressButton('One less for Sam');

    await pressSystemBack();

    expect(screen.getByText(/hole 2 is not a putt/)).toBeOnTheScreen();
  });
});

it('still opens a round after the round it was played against is deleted', async () => {
  await openRoundDetail();
  await pressButton('Delete');
  await pressButton('Delete round');

  await pressButton(/Paused/);
  await pressButton('Resume');

  expect(screen.getByLabelText('Gross: 5')).toBeOnTheScreen();
  expect(screen.queryByText(/22 May/)).toBeNull();
});
