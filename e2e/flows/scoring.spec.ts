import { expect } from '@playwright/test';

import { HERON_CREEK, WOBURN, WOBURN_SCORES } from '@test/courses';

import { AppPage } from '../support/AppPage';
import { test } from '../support/fixtures';

const TEAMMATE_NAMES = ['Anna', 'Theo', 'Priya'];

test('the Woburn round, entered offline, gives 100, 72 and 38 and can be played against', async ({
  app,
  context,
}) => {
  await app.openApp();
  await app.page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await app.pressButton('New round');
  await app.fillCourse(WOBURN);
  await app.pressButton('Save course');
  await app.fillField('Your index', '22,0');
  for (const [index, name] of TEAMMATE_NAMES.entries()) {
    await app.pressButton('Add teammate');
    await app.fillField(`Teammate ${index + 1} name`, name);
  }
  await app.expectVisible('group', 'Playing handicap: 28');
  await app.pressButton('Start round');
  for (const [index, strokeCount] of WOBURN_SCORES.entries()) {
    await app.getByRole('button', 'One more for You').click({ clickCount: strokeCount });
    for (const name of TEAMMATE_NAMES) {
      await app.getByRole('button', `One more for ${name}`).click({ clickCount: 5 });
    }
    await app.pressButton(index < 17 ? 'Next hole' : 'Finish');
  }

  await app.expectVisible('group', 'Gross (+28): 100');
  await app.expectVisible('group', 'Net: 72');
  await app.expectVisible('group', 'Points: 38');

  await app.pressButton('Done');
  await app.pressButton('New round');
  await app.pressButton('Start round');
  await app.pressButton('Score 4 for You');
  await app.expectVisible('group', /: 2 ahead$/);
});

test('a round paused on hole 7 is intact after a browser restart', async ({
  playwright,
  launchOptions,
  baseURL,
  viewport,
}, testInfo) => {
  async function launchBrowser() {
    const context = await playwright.chromium.launchPersistentContext(
      testInfo.outputPath('profile'),
      { ...launchOptions, baseURL, viewport },
    );
    const app = new AppPage(await context.newPage());
    await app.openApp();
    return app;
  }

  let app = await launchBrowser();
  await app.pressButton('New round');
  await app.fillCourse(HERON_CREEK);
  await app.pressButton('Save course');
  await app.fillField('Your index', '18');
  await app.pressButton('Start round');
  for (const strokeCount of [5, 6, 3, 6, 4, 2]) {
    await app.pressButton(`Score ${strokeCount} for You`);
    await app.pressButton('Next hole');
  }
  await app.pressButton('Add stroke');
  await app.fillField('Stroke note', 'Into the wind');
  await app.pressButton('Save');
  await app.pressButton('Pause');
  await app.expectVisible('button', 'Continue');
  await app.page.context().close();

  app = await launchBrowser();
  await app.pressButton('Continue');

  await app.expectVisible('heading', 'Hole 7');
  await app.expectVisible('button', 'Stroke 1: Driver · Tee · Full · Straight · Into the wind');
  await app.expectVisible('group', 'Gross: 27');
  await app.page.context().close();
});

test('a swipe reveals Delete on a course', async ({ app }) => {
  await app.openApp('unplayed');
  await app.selectTab('Courses');

  await app.swipeLeft(/^Larch Hill/);
  await app.pressButton('Delete Larch Hill');
  await app.pressButton('Delete course');

  await expect(app.page.getByRole('button', { name: 'Slope' })).toHaveText([/^Heron Creek/]);
});

test.describe('on a 360×640 phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('the score pad scrolls into view for the next player', async ({ app }) => {
    await app.openApp('sample');
    await app.pressButton('Continue');

    await app.pressButton('Score 6 for Sam');
    await app.pressButton('Score 5 for Anna');

    await expect(app.getByRole('button', 'Score 5 for Theo')).toBeInViewport({ ratio: 1 });
  });

  test('Add putt stays in view as strokes are logged', async ({ app }) => {
    await app.openApp('sample');
    await app.pressButton('Continue');

    for (const name of ['Add stroke', ...Array(5).fill('Save and next'), 'Save']) {
      await app.pressButton(name);
    }

    await expect(app.getByRole('button', 'Add putt')).toBeInViewport({ ratio: 1 });
  });
});
