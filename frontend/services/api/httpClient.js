import { create as createAxios, isCancel } from 'axios';

import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;
const TIMEOUT_ERROR_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

function isBinaryResponse(response) {
  return response.config.responseType === 'arraybuffer';
}

/** A Wi-Fi portal answers any address with its own page, so a 2xx status alone proves nothing. */
function isApiResponse(response) {
  if (response.status === 204) return true;
  if (isBinaryResponse(response)) return String(response.headers['content-type']).startsWith('application/pdf');
  return typeof response.data === 'object' && response.data !== null;
}

function parseErrorBody(response) {
  if (!isBinaryResponse(response)) return response.data;
  try {
    return JSON.parse(new TextDecoder().decode(response.data));
  } catch {
    return null;
  }
}

/** React Native on Android enforces the timeout, but reports it as a plain network error. */
function isTimeout({ code, config }) {
  return TIMEOUT_ERROR_CODES.includes(code) || Date.now() - config?.startedAtMs >= REQUEST_TIMEOUT_MS;
}

function toApiError(axiosError) {
  const { response } = axiosError;
  if (!response) return new ApiError({ code: isTimeout(axiosError) ? 'timeout' : 'network' });
  const body = parseErrorBody(response);
  if (typeof body?.code !== 'string') return new ApiError({ code: 'server', status: response.status });
  return new ApiError({
    code: body.code,
    status: response.status,
    message: body.message,
    fieldErrors: body.fieldErrors ?? {},
  });
}

/**
 * Creates the API's axios instance. Every rejection is an ApiError.
 *
 * @param {object} options
 * @param {string} options.serverUrl
 * @param {() => string | null} options.getToken
 * @param {() => void} [options.onUnauthorized] Called when the API refuses the current token.
 * @param {() => void} [options.onUnreachable] Called when a request gets no answer, or one that is not the API's.
 */
export function createHttpClient({ serverUrl, getToken, onUnauthorized, onUnreachable }) {
  const httpClient = createAxios({ baseURL: `${serverUrl}/api`, timeout: REQUEST_TIMEOUT_MS });

  // A response that outlives its session must not reach the next account's cache, or end that account's session.
  const isFromEndedSession = (config) => config.sessionToken !== getToken();

  httpClient.interceptors.request.use(
    (config) => {
      config.startedAtMs = Date.now();
      config.sessionToken = getToken();
      if (config.sessionToken) config.headers.Authorization = `Bearer ${config.sessionToken}`;
      return config;
    },
    null,
    { synchronous: true },
  );

  httpClient.interceptors.response.use(
    (response) => {
      if (isFromEndedSession(response.config)) throw new ApiError({ code: 'cancelled' });
      if (isApiResponse(response)) return response;
      onUnreachable?.();
      throw new ApiError({ code: 'server', status: response.status });
    },
    (axiosError) => {
      if (isCancel(axiosError) || (axiosError.config && isFromEndedSession(axiosError.config))) {
        throw new ApiError({ code: 'cancelled' });
      }
      const error = toApiError(axiosError);
      if (['network', 'timeout', 'server'].includes(error.code) || error.status >= 500) onUnreachable?.();
      else if (error.status === 401) onUnauthorized?.();
      throw error;
    },
  );

  return httpClient;
}
