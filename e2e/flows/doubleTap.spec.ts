import { expect } from '@playwright/test';

import type { AppPage } from '../support/AppPage';
import { test } from '../support/fixtures';

const TAP_INTERVAL_MS = 60;

// Without transitions, the next screen's control is under the second tap at once.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function doubleTap(app: AppPage, name: string) {
  await app.waitUntilIdle();
  await app.getByRole('button', name).dblclick({ delay: TAP_INTERVAL_MS });
  await app.waitUntilIdle();
}

test('a double tap on Start round stays on hole 1', async ({ app }) => {
  await app.openApp('unplayed');
  await app.pressButton('New round');

  await doubleTap(app, 'Start round');

  await app.expectVisible('heading', 'Hole 1');
});

test('a double tap on Save logs one stroke and stays on the hole', async ({ app }) => {
  await app.openApp('sample');
  await app.pressButton('Continue');
  await app.pressButton('Add stroke');

  await doubleTap(app, 'Save');

  await expect(app.page.getByRole('tab', { selected: true })).toHaveAccessibleName(
    'Hole 7, 1 stroke',
  );
});

test('a double tap on the score pad does not score the next player', async ({ app }) => {
  await app.openApp('sample');
  await app.pressButton('Continue');
  await app.pressButton('Score 6 for Sam');

  // Theo's "+" moves to the position of this key.
  await doubleTap(app, 'Score 8 for Anna');

  await app.expectVisible('status', 'Theo: no score');
});

test('a double tap on Finish stays on Round Summary', async ({ app }) => {
  await app.openApp('quick');
  await app.pressButton('New round');
  await app.pressButton('Start round');
  for (let holeNumber = 1; holeNumber <= 9; holeNumber += 1) {
    await app.selectTab(`Hole ${holeNumber}, no score`);
    await app.pressButton('One more for Sam');
  }

  await doubleTap(app, 'Finish');

  await app.expectVisible('heading', 'Your best here');
});
