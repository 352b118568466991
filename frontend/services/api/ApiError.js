/**
 * A failed request or transfer. It holds no request, header or body, so it cannot leak the token.
 *
 * `code` is the server's, or one of: network, timeout, offline, server, cancelled, file_too_large, file_type,
 * upload_failed, sign_in_failed. `message` is the server's text for the user, or empty.
 */
export class ApiError extends Error {
  constructor({ code, status = null, message = '', fieldErrors = {} }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
  }
}

/** For a DELETE: a retry after a lost response finds the record already gone, which is the intended result. */
export function ignoreNotFound(error) {
  if (error.status !== 404 || error.code === 'server') throw error;
}
