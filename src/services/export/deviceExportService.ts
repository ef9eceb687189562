import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync, type SharingOptions } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { PAGE_MARGIN_POINTS } from './documentStyles';
import type { ExportResult, ExportService, FileRequest } from './exportService';

const PDF_TYPE: SharingOptions = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const PNG_TYPE: SharingOptions = { mimeType: 'image/png', UTI: 'public.png' };

/** Android ignores these and uses the document's `@page` rule. */
const IOS_MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

const RESULTS_BY_ERROR_CODE: Record<string, ExportResult> = {
  ERR_PRINT_INCOMPLETE: 'cancelled',
  ERR_UNAVAILABLE: 'unavailable',
};

function classifyError(error: { code?: string }): ExportResult {
  return RESULTS_BY_ERROR_CODE[error.code ?? ''] ?? 'failed';
}

/** `writeFile` returns the URI or, as view-shot does on iOS, the bare path of a temporary file. */
async function shareFile(
  { fileName, onPrepared }: FileRequest,
  fileType: SharingOptions,
  writeFile: () => Promise<string>,
): Promise<ExportResult> {
  if (!(await isAvailableAsync())) {
    return 'unavailable';
  }
  const source = await writeFile();
  const sharedFile = new File(Paths.cache, fileName);
  await new File(source.startsWith('file://') ? source : `file://${source}`).move(sharedFile, {
    overwrite: true,
  });
  onPrepared();
  // The file stays in the cache, because the receiving app can read it after this call resolves.
  await shareAsync(sharedFile.uri, fileType);
  return 'presented';
}

export const deviceExportService: ExportService = {
  shareText: ({ title, text }) =>
    Share.share({ title, message: text }, { subject: title }).then(
      ({ action }) => (action === Share.dismissedAction ? 'cancelled' : 'presented'),
      classifyError,
    ),

  sharePdf: ({ html, ...request }) =>
    shareFile(
      request,
      PDF_TYPE,
      async () => (await printToFileAsync({ html, margins: IOS_MARGINS })).uri,
    ).catch(classifyError),

  // The default iOS renderer can return a blank image for a large view and still report success.
  shareImage: ({ view, ...request }) =>
    shareFile(request, PNG_TYPE, () =>
      captureRef(view, { format: 'png', useRenderInContext: true }),
    ).catch(classifyError),

  printDocument: (html) =>
    printAsync({ html, margins: IOS_MARGINS }).then(() => 'presented', classifyError),
};
