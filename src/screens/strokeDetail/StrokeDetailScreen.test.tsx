import { screen } from '@testing-library/react-native';

import { APPROACH, buildFinishedRound, buildRound, DRIVE, PUTT } from '@test/builders';
import { fillField, getByRole, listLabels, pressButton, selectOption } from '@test/interactions';
import { renderApp } from '@test/renderApp';

function listStrokeRows() {
  return listLabels('button', /^Stroke \d+:/);
}

it('logs a stroke that matches its suggestion with one tap', async () => {
  await renderApp({ rounds: [buildRound()] });
  await pressButton('Add stroke');

  await pressButton('Save and next');
  await pressButton('Save and next');
  await pressButton('Save');

  expect(listStrokeRows()).toEqual([
    'Stroke 1: Driver · Tee · Full · Straight',
    'Stroke 2: 7 iron · Fairway · Full · Straight',
    'Stroke 3: Putter · Green · Putt · Straight',
  ]);
});

it('suggests the club used on this hole last time', async () => {
  await renderApp({
    rounds: [buildFinishedRound({ scores: [[{ ...DRIVE, club: 'wood3' }, PUTT]] }), buildRound()],
  });

  await pressButton('Add stroke');

  expect(getByRole('radio', '3 wood')).toBeChecked();
});

it.each(['Save', 'Save and next'])(
  'stores one stroke on a double tap on %s',
  async (buttonName) => {
    const { rounds } = await renderApp({ rounds: [buildRound()] });
    await pressButton('Add stroke');

    await pressButton(buttonName, 2);

    expect((await rounds.findActiveRound())?.holes[0]?.strokes).toHaveLength(1);
  },
);

it('edits a stroke in place', async () => {
  await renderApp({ rounds: [buildRound({ scores: [[DRIVE, APPROACH, PUTT]] })] });
  await pressButton(/^Stroke 2:/);

  await selectOption('Rough');
  await selectOption('5 iron');
  await selectOption('Punch');
  await selectOption('Short');
  await fillField('Stroke note', ' Under a tree ');
  await pressButton('Save');

  expect(listStrokeRows()[1]).toBe('Stroke 2: 5 iron · Rough · Punch · Short · Under a tree');
});

it('deletes a stroke after a confirmation', async () => {
  await renderApp({ rounds: [buildRound({ scores: [[DRIVE, PUTT]] })] });
  await pressButton(/^Stroke 1:/);

  await pressButton('Delete');
  await pressButton('Delete stroke');

  expect(listStrokeRows()).toEqual(['Stroke 1: Putter · Green · Putt · Straight']);
});

it.each([
  ['Close', 'Sam: 6 strokes'],
  ['Save', 'Sam: 1 stroke'],
])('replaces a quick count only with a saved stroke (%s)', async (buttonName, expected) => {
  await renderApp({ rounds: [buildRound({ scores: [6] })] });
  await pressButton('Add stroke');
  await pressButton('Log strokes');

  await pressButton(buttonName);

  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

describe('with the disk full', () => {
  const note = 'x'.repeat(500);

  async function saveStrokeOnFullDisk() {
    const app = await renderApp({ rounds: [buildRound({ scores: [[DRIVE]] })] });
    const storedTables = app.driver.dumpTables();
    app.driver.fillDisk();
    await pressButton('Add stroke');
    await fillField('Stroke note', note);
    await pressButton('Save');
    return { ...app, storedTables };
  }

  it('keeps the edit on screen and says that the save failed', async () => {
    await saveStrokeOnFullDisk();

    expect(listStrokeRows()).toHaveLength(2);
    expect(screen.getByText(/^Save failed/)).toBeOnTheScreen();
  });

  it('leaves the stored rows unchanged', async () => {
    const { driver, storedTables } = await saveStrokeOnFullDisk();

    expect(driver.dumpTables()).toEqual(storedTables);
  });

  it('saves the edit on Retry once there is room', async () => {
    const { driver, rounds } = await saveStrokeOnFullDisk();
    driver.freeDisk();

    await pressButton('Not saved · Retry');

    expect((await rounds.findActiveRound())?.holes[0]?.strokes).toMatchObject([DRIVE, { note }]);
    expect(screen.queryByText('Not saved · Retry')).toBeNull();
  });
});
