import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';

import App from './App';
import { runBackgroundSync } from './services/backgroundSync';
import { registerBackgroundTask } from './services/device/backgroundTask';
import { BarcodeScanner } from './services/device/BarcodeScanner';
import { brightness } from './services/device/brightness';
import { browser } from './services/device/browser';
import { crashReporter } from './services/device/crashReporter';
import { crypto } from './services/device/crypto';
import { DatePicker } from './services/device/DatePicker';
import { filePickers } from './services/device/filePickers';
import { localAlerts, registerAlertHandlers } from './services/device/localAlerts';
import { pdfViewer } from './services/device/pdfViewer';
import { secureStorage } from './services/device/secureStorage';
import { sharing } from './services/device/sharing';
import { temporaryFiles } from './services/device/temporaryFiles';
import { uploader } from './services/device/uploader';
import { createSocketPushService } from './services/push/socketPushService';

const { scheme, extra } = Constants.expoConfig;

const services = {
  serverUrl: extra.serverUrl,
  redirectUris: { auth: `${scheme}://auth`, payment: `${scheme}://payment` },
  pushService: createSocketPushService({ serverUrl: extra.serverUrl, secureStorage, crypto, localAlerts }),
  BarcodeScanner,
  brightness,
  browser,
  crashReporter,
  crypto,
  DatePicker,
  filePickers,
  localAlerts,
  pdfViewer,
  secureStorage,
  sharing,
  temporaryFiles,
  uploader,
};

preventAutoHideAsync();
registerAlertHandlers();
registerBackgroundTask(() => runBackgroundSync(services)).catch(crashReporter.recordError);

function ProductionApp() {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
