import type { SqlDriver } from '@/services/database/driver';
import { openExpoDriver } from '@/services/database/expoDriver';
import { createUuid } from '@/services/ids';
import type { PlatformServices } from '@/services/platformServices';

import { FakeExportService } from './FakeExportService';
import { interceptStatements } from './faultInjection';
import { presentExport } from './presentExport';
import { openSeededDriver } from './sampleData/seeds';

declare global {
  interface Window {
    /** Set it in the console or in a test to see the loading, error and failed-save states. */
    niblickFault?: 'write' | 'read' | 'stall' | 'open';
  }
}

const FAULT_PATTERNS = {
  write: /^\s*(INSERT|UPDATE|DELETE)/,
  read: /^\s*SELECT/,
  stall: /^\s*SELECT/,
  open: /^PRAGMA/,
};

async function injectFault(sql: string): Promise<void> {
  const fault = window.niblickFault;
  if (!fault || !FAULT_PATTERNS[fault].test(sql)) {
    return;
  }
  if (fault === 'stall') {
    await new Promise(() => undefined);
  }
  throw new Error(`Injected ${fault} fault`);
}

/** Adds a "commit" mark to the performance timeline after each commit, for the benchmark. */
function markCommits(driver: SqlDriver): SqlDriver {
  return {
    ...driver,
    async executeScript(sql) {
      await driver.executeScript(sql);
      if (sql === 'COMMIT') {
        performance.mark('commit');
      }
    },
  };
}

async function openDriver(): Promise<SqlDriver> {
  const seedName = new URLSearchParams(window.location.search).get('seed');
  const driver = await (seedName ? openSeededDriver(seedName) : openExpoDriver());
  return interceptStatements(markCommits(driver), injectFault);
}

export const browserServices: PlatformServices = {
  openDriver,
  createId: createUuid,
  exportService: new FakeExportService(presentExport),
};
