import type { IdGenerator } from '@/domain/types';

import type { SqlDriver } from './database/driver';
import type { ExportService } from './export/exportService';

/** What an entry point hands to the app. */
export interface PlatformServices {
  openDriver: () => Promise<SqlDriver>;
  createId: IdGenerator;
  exportService: ExportService;
}
