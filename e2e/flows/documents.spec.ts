import { expect } from '@playwright/test';

import { buildFullRoundHtml } from '@/services/export/roundHtml';
import { buildFinishedRound, DRIVE } from '@test/builders';
import { HERON_CREEK, MARKUP_COURSE_NAME } from '@test/courses';

import { DOCUMENT_ROUNDS } from '../support/documentRounds';
import { test } from '../support/fixtures';

/** A4, the narrower paper, less the document's margins, in CSS pixels. */
const PRINTABLE_WIDTH = 697;

test('markup in a course name and in notes is printed as typed', async ({ page }) => {
  const note = '</td><script>document.body.remove()</script>';
  const round = buildFinishedRound({
    course: { ...HERON_CREEK, name: MARKUP_COURSE_NAME },
    note,
    scores: [[{ ...DRIVE, note }]],
  });

  await page.setContent(buildFullRoundHtml(round, 'Sam'));

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(MARKUP_COURSE_NAME);
  await expect(page.getByText(note, { exact: true })).toHaveCount(2);
});

for (const [name, round] of Object.entries(DOCUMENT_ROUNDS)) {
  test(`the ${name} document fits the page width`, async ({ page }) => {
    await page.setViewportSize({ width: PRINTABLE_WIDTH, height: 1000 });

    await page.setContent(buildFullRoundHtml(round, 'Sam'));

    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(PRINTABLE_WIDTH);
  });
}

test('the scorecard picture is captured at its full width', async ({ app }) => {
  await app.openApp('single');
  await app.pressButton(/Finished/);

  await app.pressButton('Share');
  await app.pressButton(/^Scorecard picture/);

  await expect(app.getByRole('img', 'Scorecard picture')).toHaveJSProperty('naturalWidth', 390);
});
