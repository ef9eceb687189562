import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { SqlDriver } from '@/services/database/driver';
import type { ExportResult } from '@/services/export/exportService';
import { FakeExportService } from '@dev/FakeExportService';

import { createTestId } from './builders';
import { advanceTime } from './interactions';
import { openTestDatabase, type StoredData } from './testDatabase';

/** Renders the whole app on `driver`. */
export async function launchApp(driver: SqlDriver) {
  const handleExport = jest.fn(async (): Promise<ExportResult> => 'presented');
  const exportService = new FakeExportService(handleExport);
  render(
    <App services={{ openDriver: async () => driver, createId: createTestId, exportService }} />,
  );
  await advanceTime();
  return { handleExport, exportRecords: exportService.records };
}

/** Renders the whole app on an in-memory database that holds `data`. */
export async function renderApp(data?: StoredData) {
  const database = await openTestDatabase(data);
  return { ...database, ...(await launchApp(database.driver)) };
}

/** Discards all state in memory, as when the app is killed, and launches it again. */
export async function relaunchApp(driver: SqlDriver) {
  screen.unmount();
  await launchApp(driver);
}
