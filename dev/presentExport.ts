import { captureRef } from 'react-native-view-shot';

import type { ExportResult } from '@/services/export/exportService';

import type { ExportRecord } from './FakeExportService';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

function showDialog(title: string, content: HTMLElement): void {
  const dialog = createElement('dialog', { ariaLabel: title, onclose: () => dialog.remove() });
  const header = createElement('header', { textContent: title });
  header.append(
    createElement('button', { textContent: 'Close preview', onclick: () => dialog.close() }),
  );
  dialog.append(header, content);
  document.body.append(dialog);
  dialog.showModal();
}

/** Shows a shared item in the browser, or opens the browser's print dialog on a document. */
export async function presentExport(record: ExportRecord): Promise<ExportResult> {
  switch (record.kind) {
    case 'text':
      showDialog(record.title, createElement('pre', { textContent: record.text }));
      break;
    case 'pdf':
      showDialog(
        record.fileName,
        createElement('iframe', { title: 'Document', srcdoc: record.html }),
      );
      break;
    case 'image': {
      const src = await captureRef(record.view, { result: 'data-uri' });
      showDialog(record.fileName, createElement('img', { alt: 'Scorecard picture', src }));
      break;
    }
    case 'print': {
      const frame = createElement('iframe', { title: 'Document', srcdoc: record.html });
      frame.onload = () => frame.contentWindow?.print();
      showDialog('Print', frame);
    }
  }
  return 'presented';
}
