const RETRYABLE_CLIENT_CODES = ['network', 'timeout', 'offline', 'server', 'upload_failed'];

/** Returns the server's own message for a refusal, and the app's text for a failure on the phone. */
export function getErrorMessage(error, t) {
  if (error.status && error.message) return error.message;
  return t([`errors.${error.code}`, 'errors.unknown']);
}

export function isRetryableError(error) {
  return RETRYABLE_CLIENT_CODES.includes(error.code) || error.status >= 500;
}

/** Returns the first message for each field that the server refused. */
export function getFieldMessages(error) {
  const entries = Object.entries(error?.fieldErrors ?? {});
  return Object.fromEntries(entries.map(([fieldName, messages]) => [fieldName, messages[0]]));
}

/** Returns `error`, or null when a message under one of `fieldNames` already explains it. */
export function getFormLevelError(error, fieldNames) {
  const fieldMessages = getFieldMessages(error);
  return fieldNames.some((fieldName) => fieldMessages[fieldName]) ? null : error;
}
