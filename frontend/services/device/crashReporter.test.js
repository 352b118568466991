import { recordError } from '@react-native-firebase/crashlytics';
import { AxiosError } from 'axios';

import { ApiError } from '../api/ApiError';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => ({ isCrashlyticsCollectionEnabled: true }),
  recordError: jest.fn(),
}));

const handleUncaughtError = jest.fn();
let installedHandler;
global.ErrorUtils = {
  getGlobalHandler: () => handleUncaughtError,
  setGlobalHandler: (handler) => {
    installedHandler = handler;
  },
};
const { crashReporter } = require('./crashReporter');

function serializeError(error) {
  return JSON.stringify(Object.getOwnPropertyNames(error).map((name) => error[name]));
}

function getReport(error) {
  crashReporter.recordError(error);
  return serializeError(recordError.mock.lastCall[1]);
}

test('a report has the type, the code and the stack frames', () => {
  const report = getReport(new ApiError({ code: 'timeout' }));

  expect(report).toContain('ApiError (timeout)');
  expect(report).toContain('crashReporter.test.js');
});

test("a report has neither an axios error's token nor its request body", () => {
  const config = { headers: { Authorization: 'Bearer secret-token' }, data: '{"idNumber":"8001015009087"}' };

  expect(getReport(new AxiosError('Network Error', 'ERR_NETWORK', config))).not.toMatch(/secret-token|8001015009087/);
});

test('a report has no message, because a message can quote a profile field', () => {
  expect(getReport(new SyntaxError('Unexpected token in\n    at Naledi Dlamini:1:1'))).not.toContain('Naledi');
});

test('a thrown value that is not an error is not quoted', () => {
  expect(getReport({ legalName: 'Naledi Dlamini' })).not.toContain('Naledi');
});

test('an uncaught error is redacted before Crashlytics sees it', () => {
  installedHandler(new Error('Naledi Dlamini is not a function'), true);

  const [error, isFatal] = handleUncaughtError.mock.lastCall;
  expect(serializeError(error)).not.toContain('Naledi');
  expect(isFatal).toBe(true);
});
