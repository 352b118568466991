import { sendPresignedPost } from '../../frontend/services/api/presignedPost';
import { browserFilePickers } from './standIns/browserFilePickers';
import { DateInput } from './standIns/DateInput';
import { PastedBarcodeScanner } from './standIns/PastedBarcodeScanner';

const SECURE_STORAGE_PREFIX = 'secureStorage.';

export const platformServices = {
  BarcodeScanner: PastedBarcodeScanner,
  DatePicker: DateInput,
  filePickers: browserFilePickers,
  brightness: { raise: async () => {}, restore: async () => {} },
  pdfViewer: { openPdf: async (url) => window.open(url, '_blank', 'noopener'), deleteCopy: () => {} },
  temporaryFiles: { deleteAll: async () => {} },
  secureStorage: {
    getItem: async (name) => localStorage.getItem(SECURE_STORAGE_PREFIX + name),
    setItem: async (name, value) => localStorage.setItem(SECURE_STORAGE_PREFIX + name, value),
    deleteItem: async (name) => localStorage.removeItem(SECURE_STORAGE_PREFIX + name),
  },
  uploader: { uploadFile: (destination, file, options) => sendPresignedPost(destination, file.blob, options) },
  sharing: {
    async sharePdf({ fileName, bytes }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
      link.download = fileName;
      link.click();
    },
  },
};
