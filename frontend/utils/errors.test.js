import i18n from '../locales/i18n';
import { getErrorMessage, getFormLevelError, isRetryableError } from './errors';

const t = i18n.getFixedT('en');

describe('getErrorMessage', () => {
  test('returns the server’s message for a refusal', () => {
    expect(getErrorMessage({ status: 409, code: 'conflict', message: 'Already paid.' }, t)).toBe('Already paid.');
  });

  test('translates the code of a failure on the phone', () => {
    expect(getErrorMessage({ code: 'offline', message: '' }, t)).toBe('You are offline');
  });

  test('never shows the message of an exception', () => {
    expect(getErrorMessage(new TypeError('undefined is not a function'), t)).toBe(t('errors.unknown'));
  });
});

test.each([
  [{ code: 'timeout' }, true],
  [{ code: 'gateway_unavailable', status: 503 }, true],
  [{ code: 'invalid', status: 400 }, false],
  [{ code: 'file_too_large' }, false],
])('isRetryableError of %j is %s', (error, expectedResult) => {
  expect(isRetryableError(error)).toBe(expectedResult);
});

describe('getFormLevelError', () => {
  const error = { status: 400, fieldErrors: { vin: ['You already have this VIN.'] } };

  test('returns null when a visible field shows the message', () => {
    expect(getFormLevelError(error, ['vin', 'make'])).toBeNull();
  });

  test('returns the error when no visible field shows it', () => {
    expect(getFormLevelError(error, ['make'])).toBe(error);
  });
});
