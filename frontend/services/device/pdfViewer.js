import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { ApiError } from '../api/ApiError';
import { deleteCachedFile, getTemporaryFile } from './temporaryFiles';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

const getPdfCopy = () => getTemporaryFile('document.pdf');

function rejectWithCode(code) {
  return () => Promise.reject(new ApiError({ code }));
}

// An Android browser saves a PDF to Downloads, where the app cannot delete it. The viewer gets a private copy instead.
async function openPdfCopy(url, signal) {
  const file = await File.downloadFileAsync(url, getPdfCopy(), { idempotent: true, signal }).catch(
    rejectWithCode('network'),
  );
  const intent = { data: file.contentUri, type: 'application/pdf', flags: FLAG_GRANT_READ_URI_PERMISSION };
  await startActivityAsync('android.intent.action.VIEW', intent).catch(rejectWithCode('no_app'));
}

export const pdfViewer = {
  openPdf: (url, signal) => (Platform.OS === 'android' ? openPdfCopy(url, signal) : openBrowserAsync(url)),
  // Separate from openPdf, because a viewer in a task of its own reports its result before it has read the file.
  deleteCopy: () => deleteCachedFile(getPdfCopy().uri),
};
