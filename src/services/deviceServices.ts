import { openExpoDriver } from './database/expoDriver';
import { deviceExportService } from './export/deviceExportService';
import { createUuid } from './ids';
import type { PlatformServices } from './platformServices';

export const deviceServices: PlatformServices = {
  openDriver: openExpoDriver,
  createId: createUuid,
  exportService: deviceExportService,
};
