import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 4173;

export default defineConfig({
  timeout: 120_000,
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: { command: `sirv dev/dist --quiet --host 127.0.0.1 --port ${PORT}`, port: PORT },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, hasTouch: true },
    },
    { name: 'benchmark', testDir: 'e2e/benchmark', timeout: 900_000, workers: 1 },
  ],
});
