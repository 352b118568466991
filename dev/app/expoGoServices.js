import { BarcodeScanner } from '../../frontend/services/device/BarcodeScanner';
import { brightness } from '../../frontend/services/device/brightness';
import { DatePicker } from '../../frontend/services/device/DatePicker';
import { filePickers } from '../../frontend/services/device/filePickers';
import { pdfViewer } from '../../frontend/services/device/pdfViewer';
import { secureStorage } from '../../frontend/services/device/secureStorage';
import { sharing } from '../../frontend/services/device/sharing';
import { temporaryFiles } from '../../frontend/services/device/temporaryFiles';
import { uploader } from '../../frontend/services/device/uploader';

export const platformServices = {
  BarcodeScanner,
  brightness,
  DatePicker,
  filePickers,
  pdfViewer,
  secureStorage,
  sharing,
  temporaryFiles,
  uploader,
};
