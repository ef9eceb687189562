import { expect, test } from '@playwright/test';

import { buildFullRoundHtml, buildSummaryHtml } from '@/services/export/roundHtml';

import { DOCUMENT_ROUNDS } from '../support/documentRounds';

for (const [name, round] of Object.entries(DOCUMENT_ROUNDS)) {
  for (const format of ['A4', 'Letter']) {
    test(`documents: the ${name} summary fits two ${format} pages`, async ({ page }) => {
      await page.setContent(buildFullRoundHtml(round, 'Sam'));
      await page.pdf({ format, path: `screenshots/documents/${name}-full-${format}.pdf` });

      await page.setContent(buildSummaryHtml(round, 'Sam'));
      const summary = await page.pdf({
        format,
        path: `screenshots/documents/${name}-summary-${format}.pdf`,
      });

      expect(summary.toString('latin1').match(/\/Type \/Page\b/g)?.length).toBeLessThanOrEqual(2);
    });
  }
}
