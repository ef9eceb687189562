import { expect } from '@playwright/test';

import { BROWSING_SCENARIOS } from './browsingScenarios';
import { applyFontScale } from './fontScale';
import { SCORING_SCENARIOS } from './scoringScenarios';
import type { AppPage } from '../support/AppPage';
import { test } from '../support/fixtures';

const TRANSITION_MS = 450;

const PHONES = [
  { width: 360, height: 640, insets: { top: 24, bottom: 16 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
] as const;

const VARIANTS = [
  ...PHONES.map(
    (phone) => ({ phone, colorScheme: 'light', fontScale: 1, suffix: 'light' }) as const,
  ),
  ...PHONES.map((phone) => ({ phone, colorScheme: 'dark', fontScale: 1, suffix: 'dark' }) as const),
  { phone: PHONES[1], colorScheme: 'light', fontScale: 2, suffix: 'large-text' } as const,
];

/** Returns the markup of each focusable control that lacks a role or a label. */
function listUnlabelledControls({ page }: AppPage) {
  return page
    .locator('#root :is([tabindex="0"], button, input, textarea)')
    .evaluateAll((controls) =>
      controls
        .filter((control) => !control.ariaLabel || (control.tagName === 'DIV' && !control.role))
        .map((control) => control.outerHTML),
    );
}

for (const { phone, colorScheme, fontScale, suffix } of VARIANTS) {
  const { width, height, insets } = phone;
  const variantName = `${width}x${height}-${suffix}`;

  test.describe(variantName, () => {
    test.use({ viewport: { width, height }, colorScheme });

    for (const [title, runScenario] of Object.entries({
      ...SCORING_SCENARIOS,
      ...BROWSING_SCENARIOS,
    })) {
      test(title, async ({ app, page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

        await runScenario(app, async (fileName, target) => {
          await page.mouse.move(0, 0);
          await page.waitForTimeout(TRANSITION_MS);
          if (fontScale !== 1) {
            await page.evaluate(applyFontScale, fontScale);
            await page.waitForTimeout(TRANSITION_MS);
          }
          await target?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
          await page.screenshot({ path: `screenshots/${variantName}/${fileName}.png` });
          expect.soft(await listUnlabelledControls(app), fileName).toEqual([]);
        });
      });
    }
  });
}
