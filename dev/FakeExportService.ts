import type { View } from 'react-native';

import type { ExportResult, ExportService, FileRequest } from '@/services/export/exportService';

export type ExportRecord =
  | { kind: 'text'; title: string; text: string }
  | { kind: 'pdf'; fileName: string; html: string }
  | { kind: 'image'; fileName: string; view: View }
  | { kind: 'print'; html: string };

/** Records what the app shares or prints, in the browser preview and in tests. */
export class FakeExportService implements ExportService {
  readonly records: ExportRecord[] = [];
  private readonly handleRecord: (record: ExportRecord) => Promise<ExportResult>;

  /** `handleRecord` stands in for the system sheet and supplies each call's result. */
  constructor(handleRecord: (record: ExportRecord) => Promise<ExportResult>) {
    this.handleRecord = handleRecord;
  }

  shareText(request: { title: string; text: string }): Promise<ExportResult> {
    return this.addRecord({ kind: 'text', ...request });
  }

  sharePdf({ onPrepared, ...request }: FileRequest & { html: string }): Promise<ExportResult> {
    onPrepared();
    return this.addRecord({ kind: 'pdf', ...request });
  }

  async shareImage({
    onPrepared,
    ...request
  }: FileRequest & { view: View }): Promise<ExportResult> {
    // `onPrepared` unmounts the view, so it must follow the handler that captures it.
    const result = await this.addRecord({ kind: 'image', ...request });
    onPrepared();
    return result;
  }

  printDocument(html: string): Promise<ExportResult> {
    return this.addRecord({ kind: 'print', html });
  }

  private addRecord(record: ExportRecord): Promise<ExportResult> {
    this.records.push(record);
    return this.handleRecord(record);
  }
}
