import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { pdfViewer } from './pdfViewer';
import { getTemporaryFile } from './temporaryFiles';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => {}) }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

const PDF_URL = 'https://files.example.test/insurance.pdf';

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test('iOS shows the link in its in-app browser', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await pdfViewer.openPdf(PDF_URL);

  expect(openBrowserAsync).toHaveBeenCalledWith(PDF_URL);
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('a viewer gets read access to a private copy, and the browser gets nothing', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockResolvedValue({ contentUri: 'content://tsela/document.pdf' });

    await pdfViewer.openPdf(PDF_URL);

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://tsela/document.pdf',
      type: 'application/pdf',
      flags: 1,
    });
    expect(openBrowserAsync).not.toHaveBeenCalled();
  });

  test('deleteCopy removes the downloaded file', async () => {
    await pdfViewer.openPdf(PDF_URL);
    expect(getTemporaryFile('document.pdf').exists).toBe(true);

    pdfViewer.deleteCopy();

    expect(getTemporaryFile('document.pdf').exists).toBe(false);
  });

  test('a failed download is a network error', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('UnableToDownload'));

    await expect(pdfViewer.openPdf(PDF_URL)).rejects.toMatchObject({ code: 'network' });
  });

  test('a phone without a PDF viewer is reported', async () => {
    startActivityAsync.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

    await expect(pdfViewer.openPdf(PDF_URL)).rejects.toMatchObject({ code: 'no_app' });
  });
});
