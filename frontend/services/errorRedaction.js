// Matches a frame as Hermes, V8 and JavaScriptCore print it, each of which ends in "line:column".
const STACK_FRAME_PATTERN = /^(\s+at .+|\S*@.+):\d+:\d+\)?$/;

/**
 * Returns a copy of `error` with only its type, its code and its stack frames. Messages are dropped, because the
 * server's texts and parser errors quote user data; properties are dropped, because an axios error holds the request.
 */
export function redactError(error) {
  const name = error instanceof Error ? error.name : 'NonError';
  const code = error instanceof Error && /^\w{1,40}$/.test(error.code ?? '') ? error.code : null;
  const redactedError = new Error(code ? `${name} (${code})` : name);

  if (typeof error?.stack === 'string') {
    const lines = error.stack.replace(error.message, '').split('\n');
    const frames = lines.filter((line) => STACK_FRAME_PATTERN.test(line));
    redactedError.stack = [`Error: ${redactedError.message}`, ...frames].join('\n');
  }
  return redactedError;
}
