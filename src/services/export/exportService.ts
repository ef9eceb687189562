import type { View } from 'react-native';

/**
 * "presented" means only that the system sheet or dialog opened. Most calls cannot tell a
 * completed share or print from a cancelled one.
 */
export type ExportResult = 'presented' | 'cancelled' | 'unavailable' | 'failed';

export interface FileRequest {
  fileName: string;
  /** Called when the file is written, just before the share sheet opens. */
  onPrepared: () => void;
}

/** The system's share and print facilities. */
export interface ExportService {
  /** On iOS the promise may never settle. */
  shareText(request: { title: string; text: string }): Promise<ExportResult>;
  sharePdf(request: FileRequest & { html: string }): Promise<ExportResult>;
  /** `view` must be laid out, opaque and not collapsable. */
  shareImage(request: FileRequest & { view: View }): Promise<ExportResult>;
  printDocument(html: string): Promise<ExportResult>;
}
