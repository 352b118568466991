import notifee, { EventType } from '@notifee/react-native';
import { recordError, setUserId } from '@react-native-firebase/crashlytics';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import { setBrightnessAsync } from 'expo-brightness';
import Constants from 'expo-constants';
import { defineTask } from 'expo-task-manager';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AppRegistry, Linking } from 'react-native';
import { WebSocketServer } from 'ws';

import { startFakeApi } from '../../dev/fakeApi/server';
import { buildNotification, buildPermit, buildReturnLink, findPermitCard, pressButton } from './support';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn(), BackgroundTaskResult: {} }));
jest.mock('expo-brightness');
jest.mock('expo-constants', () => ({ ...jest.requireActual('expo-constants'), __esModule: true, default: {} }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (name) => values.get(name) ?? null,
    setItemAsync: async (name, value) => values.set(name, value),
    deleteItemAsync: async (name) => values.delete(name),
  };
});
jest.mock('expo-crypto', () => {
  const { createHash, randomBytes, randomUUID } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    digestStringAsync: async (algorithm, text, { encoding }) => createHash(algorithm).update(text).digest(encoding),
    getRandomBytesAsync: async (byteCount) => Uint8Array.from(randomBytes(byteCount)),
    randomUUID,
  };
});

const permit = buildPermit();
let api;
let socketServer;
let ProductionApp;

beforeAll(async () => {
  api = await startFakeApi({ permits: [permit] });
  socketServer = new WebSocketServer({ server: api.httpServer, path: '/ws/events' });
  Constants.expoConfig = { scheme: 'tsela', extra: { serverUrl: api.serverUrl } };
  Linking.getInitialURL.mockResolvedValue(null);
  notifee.getInitialNotification.mockResolvedValue(null);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../index');

  ProductionApp = registerComponent.mock.lastCall[1]();
});

afterAll(() => api.stop());

test('registers the background handlers before anything is mounted', () => {
  const [taskName] = defineTask.mock.lastCall;

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  expect(notifee.onBackgroundEvent).toHaveBeenCalled();
});

test('takes an operator from sign-in, through an alert on the socket, to the permit', async () => {
  openAuthSessionAsync.mockImplementation(async (...page) => ({ type: 'success', url: buildReturnLink(...page) }));
  render(<ProductionApp />);
  await pressButton('Sign in');
  await findPermitCard(permit);
  await waitFor(() => expect(socketServer.clients.size).toBe(1));

  const event = { type: 'notification.created', notification: buildNotification({ targetId: permit.id }) };
  socketServer.clients.forEach((socket) => socket.send(JSON.stringify(event)));
  await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalled());
  const [[handleAlertEvent]] = notifee.onForegroundEvent.mock.calls;
  const [notification] = notifee.displayNotification.mock.lastCall;
  await act(() => handleAlertEvent({ type: EventType.PRESS, detail: { notification } }));

  expect(await screen.findByLabelText('QR code for the public check')).toBeOnTheScreen();
  await waitFor(() => expect(setBrightnessAsync).toHaveBeenCalledWith(1));
  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'status', name: 'Application status' }),
  );
  expect(setUserId).toHaveBeenLastCalledWith('crashlytics', api.records.user.id);
  expect(recordError).not.toHaveBeenCalled();
});
