import { test as baseTest, expect } from '@playwright/test';

import { AppPage } from './AppPage';

/** Paper asks for the native animation driver, which a browser does not have. */
const LIBRARY_WARNING = /useNativeDriver/;

/** Provides `app`, and fails a test during which the page logs a warning or an error. */
export const test = baseTest.extend<{ app: AppPage }>({
  app: async ({ page }, provideFixture) => {
    const messages: string[] = [];
    page.on('pageerror', (error) => messages.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type()) && !LIBRARY_WARNING.test(message.text())) {
        messages.push(message.text());
      }
    });
    await provideFixture(new AppPage(page));
    expect(messages).toEqual([]);
  },
});
