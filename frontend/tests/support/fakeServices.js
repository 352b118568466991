import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { View } from 'react-native';

import { createScriptedPushService } from '../../../dev/app/standIns/scriptedPushService';
import { createMailbox } from '../../services/mailbox';

export function buildPickedFile(overrides) {
  const name = `${randomUUID()}.jpg`;
  return { uri: `file:///cache/${name}`, mime: 'image/jpeg', sizeBytes: 480_000, name, ...overrides };
}

/** Returns the link with which the hosted page at `pageUrl` sends the user back to the app. */
export function buildReturnLink(pageUrl, redirectUri) {
  const state = new URL(pageUrl).searchParams.get('state');
  return state ? `${redirectUri}?code=${randomUUID()}&state=${state}` : redirectUri;
}

/** Creates a secure store. It outlives a restart, so one instance serves every start of the app in a test. */
export function createFakeSecureStorage() {
  const values = new Map();
  return {
    values,
    getItem: jest.fn(async (name) => values.get(name) ?? null),
    setItem: jest.fn(async (name, value) => void values.set(name, value)),
    deleteItem: jest.fn(async (name) => void values.delete(name)),
  };
}

function createFakeBrowser() {
  const links = createMailbox();
  return {
    openAuthSession: jest.fn(async (url, redirectUri) => ({ type: 'success', url: buildReturnLink(url, redirectUri) })),
    getInitialLink: jest.fn(async () => null),
    onLink: links.subscribe,
    openLink: links.post,
  };
}

function createFakeLocalAlerts() {
  const pressedAlerts = createMailbox();
  return {
    showAlert: jest.fn(async () => {}),
    cancelAll: jest.fn(async () => {}),
    getPermissionStatus: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(async () => 'granted'),
    openSettings: jest.fn(async () => {}),
    onPress: pressedAlerts.subscribe,
    pressAlert: pressedAlerts.post,
  };
}

/**
 * Creates the services of one app process. Each function is a Jest mock that succeeds by default.
 * A test drives the two components with `fireEvent(screen.getByTestId('date-picker'), 'select', '2027-03-01')` and
 * `fireEvent(screen.getByTestId('barcode-scanner'), 'scan', text)`.
 */
export function createFakeServices({ serverUrl, secureStorage }) {
  const localAlerts = createFakeLocalAlerts();
  return {
    serverUrl,
    secureStorage,
    localAlerts,
    redirectUris: { auth: 'tsela://auth', payment: 'tsela://payment' },
    pushService: createScriptedPushService(localAlerts),
    browser: createFakeBrowser(),
    brightness: { raise: jest.fn(async () => {}), restore: jest.fn(async () => {}) },
    crashReporter: { recordError: jest.fn(), setUserId: jest.fn() },
    crypto: {
      getRandomBytes: async (byteCount) => Uint8Array.from(randomBytes(byteCount)),
      createUuid: () => randomUUID(),
      hashSha256ToBase64: async (text) => createHash('sha256').update(text).digest('base64'),
    },
    filePickers: {
      takePhoto: jest.fn(async () => buildPickedFile()),
      pickPhoto: jest.fn(async () => buildPickedFile()),
      pickDocument: jest.fn(async () => buildPickedFile({ mime: 'application/pdf', name: 'certificate.pdf' })),
      getPendingPhoto: jest.fn(async () => null),
      deleteFile: jest.fn(),
    },
    pdfViewer: { openPdf: jest.fn(async () => {}), deleteCopy: jest.fn() },
    sharing: { sharePdf: jest.fn(async () => {}) },
    temporaryFiles: { deleteAll: jest.fn(async () => {}) },
    uploader: { uploadFile: jest.fn(async (_destination, _file, { onProgress }) => onProgress(1)) },
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    BarcodeScanner: (props) => <View testID="barcode-scanner" {...props} />,
  };
}
