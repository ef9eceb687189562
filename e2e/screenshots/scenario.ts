import type { Locator } from '@playwright/test';

import type { AppPage } from '../support/AppPage';

/** `saveScreenshot` scrolls `target` into view, if given, before it writes the picture. */
export type Scenario = (
  app: AppPage,
  saveScreenshot: (fileName: string, target?: Locator) => Promise<void>,
) => Promise<void>;
