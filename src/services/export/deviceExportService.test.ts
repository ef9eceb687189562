import { printAsync, printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { deviceExportService } from './deviceExportService';

const mockFileUris = new Set<string>();

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => {
    const uri = segments.join('/');
    async function move(destination: { uri: string }, options?: { overwrite: boolean }) {
      if (!mockFileUris.has(uri) || (mockFileUris.has(destination.uri) && !options?.overwrite)) {
        throw new Error(`Cannot move ${uri} to ${destination.uri}`);
      }
      mockFileUris.delete(uri);
      mockFileUris.add(destination.uri);
    }
    return { uri, move };
  }),
}));

const pdfRequest = { html: '<p>', fileName: 'Round.pdf', onPrepared: jest.fn() };
const imageRequest = { view: {} as View, fileName: 'Round.png', onPrepared: jest.fn() };
const textRequest = { title: 'Heron Creek', text: 'Gross 90' };

function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  mockFileUris.clear();
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
  jest.mocked(shareAsync).mockResolvedValue();
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    mockFileUris.add('file:///cache/Print/uuid.pdf');
    return { uri: 'file:///cache/Print/uuid.pdf', numberOfPages: 1 };
  });
});

describe('sharePdf', () => {
  it('shares the file under its readable name, with its MIME type and UTI', async () => {
    await deviceExportService.sharePdf(pdfRequest);

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/Round.pdf', {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  it('keeps the file after the sheet closes', async () => {
    await deviceExportService.sharePdf(pdfRequest);

    expect([...mockFileUris]).toEqual(['file:///cache/Round.pdf']);
  });

  it('shares one round twice', async () => {
    await deviceExportService.sharePdf(pdfRequest);

    expect(await deviceExportService.sharePdf(pdfRequest)).toBe('presented');
  });

  it('passes page margins for iOS', async () => {
    await deviceExportService.sharePdf(pdfRequest);

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>',
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
    });
  });

  it('reports the file as prepared while the sheet is still open', async () => {
    jest.mocked(shareAsync).mockReturnValue(new Promise(() => undefined));

    deviceExportService.sharePdf(pdfRequest);
    await jest.runAllTimersAsync();

    expect(pdfRequest.onPrepared).toHaveBeenCalledTimes(1);
  });

  it('is unavailable without a share sheet', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false);

    expect(await deviceExportService.sharePdf(pdfRequest)).toBe('unavailable');
  });

  it('fails while another share is pending on Android', async () => {
    jest.mocked(shareAsync).mockRejectedValue(createCodedError('ERR_SHARING_IN_PROGRESS'));

    expect(await deviceExportService.sharePdf(pdfRequest)).toBe('failed');
  });
});

describe('shareImage', () => {
  it.each([
    ['a bare path, as on iOS', '/tmp/capture.png'],
    ['a file URI, as on Android', 'file:///tmp/capture.png'],
  ])('shares a capture returned as %s', async (_, captureResult) => {
    mockFileUris.add('file:///tmp/capture.png');
    jest.mocked(captureRef).mockResolvedValue(captureResult);

    await deviceExportService.shareImage(imageRequest);

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/Round.png', {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  });

  it('fails if the view cannot be captured', async () => {
    jest.mocked(captureRef).mockRejectedValue(new Error('The view cannot be captured'));

    expect(await deviceExportService.shareImage(imageRequest)).toBe('failed');
  });
});

describe('shareText', () => {
  it('sends the text with a mail subject', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

    await deviceExportService.shareText(textRequest);

    expect(Share.share).toHaveBeenCalledWith(
      { title: 'Heron Creek', message: 'Gross 90' },
      { subject: 'Heron Creek' },
    );
  });

  it('reports the dismissal on iOS as a cancel', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

    expect(await deviceExportService.shareText(textRequest)).toBe('cancelled');
  });
});

describe('printDocument', () => {
  it('reports only that the dialog opened', async () => {
    jest.mocked(printAsync).mockResolvedValue();

    expect(await deviceExportService.printDocument('<p>')).toBe('presented');
  });

  it.each([
    ['cancelled', createCodedError('ERR_PRINT_INCOMPLETE')],
    ['unavailable', createCodedError('ERR_UNAVAILABLE')],
    ['failed', new Error('Another print request is already in progress')],
  ])('is %s after %s', async (expected, error) => {
    jest.mocked(printAsync).mockRejectedValue(error);

    expect(await deviceExportService.printDocument('<p>')).toBe(expected);
  });
});
