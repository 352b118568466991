import { startFakeApi } from '../../../dev/fakeApi/server';
import { setClock } from '../../tests/support/phoneState';
import { ApiError } from './ApiError';
import { createHttpClient, REQUEST_TIMEOUT_MS } from './httpClient';
import { fetchPermitPdf } from './permits';

let api;
let token;
let onUnauthorized;
let httpClient;

beforeEach(async () => {
  api = await startFakeApi();
  token = api.records.token;
  onUnauthorized = jest.fn();
  httpClient = createHttpClient({ serverUrl: api.serverUrl, getToken: () => token, onUnauthorized });
});

afterEach(() => api.stop());

const waitForRequest = () => new Promise((resolve) => api.httpServer.once('request', resolve));

test('a request that gets no answer times out after 15 s', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  api.setNetworkFailure('hanging');
  const handleError = jest.fn();
  const request = httpClient.get('/me').catch(handleError);
  await waitForRequest();

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await request;

  expect(REQUEST_TIMEOUT_MS).toBe(15_000);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test('a connection error after 15 s is a timeout, which Android does not report as one', async () => {
  api.setNetworkFailure('hanging');
  const request = httpClient.get('/me');
  const { socket } = await waitForRequest();

  setClock(Date.now() + REQUEST_TIMEOUT_MS);
  socket.destroy();

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});

test.each([
  ['unreachable', 'network'],
  ['unavailable', 'server'],
  ['portal', 'server'],
])('a network that is %s fails with code %s', async (networkFailure, expectedCode) => {
  api.setNetworkFailure(networkFailure);

  await expect(httpClient.get('/me')).rejects.toMatchObject({ code: expectedCode, message: '' });
});

test("a refusal carries the server's message and field errors", async () => {
  const refusal = {
    status: 400,
    code: 'invalid',
    message: 'Check the form.',
    fieldErrors: { vin: ['Already added.'] },
  };
  api.refuseRequests('POST /vehicles', refusal);

  await expect(httpClient.post('/vehicles', {})).rejects.toMatchObject(refusal);
});

test("a refused download carries the server's message", async () => {
  await expect(fetchPermitPdf(httpClient, 'unknown')).rejects.toMatchObject({ status: 404, message: 'Not found.' });
});

test("a portal's page is not taken for a PDF", async () => {
  api.setNetworkFailure('portal');

  await expect(fetchPermitPdf(httpClient, 'any')).rejects.toMatchObject({ code: 'server' });
});

test('an error holds neither the token nor the request body', async () => {
  api.setNetworkFailure('unreachable');

  const error = await httpClient.put('/profile', { idNumber: '8001015009087' }).catch((reason) => reason);

  expect(error).toBeInstanceOf(ApiError);
  expect(Object.keys(error).sort()).toEqual(['code', 'fieldErrors', 'name', 'status']);
});

test('a 401 reports the refused token', async () => {
  token = 'expired-token';

  await expect(httpClient.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test("a late 401 for the previous session's token does not end the new session", async () => {
  token = 'expired-token';
  const request = httpClient.get('/me');
  token = api.records.token;

  await expect(request).rejects.toMatchObject({ code: 'cancelled' });

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a response that arrives after sign-out is discarded', async () => {
  const request = httpClient.get('/me');
  token = null;

  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
});
