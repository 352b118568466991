const INSTALLATION_ID_NAME = 'tsela.installationId';
const UNAUTHORIZED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const PING_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;

/**
 * @typedef {object} PushService
 * @property {(sendToken: (pushToken: string) => Promise<void>) => Promise<void>} registerToken
 * @property {(sessionToken: string) => () => void} connect Starts delivery, and returns the function that stops it.
 * @property {() => void} checkConnection Replaces a connection that has died unnoticed.
 * @property {(listener: (event: {type: string}) => void) => () => void} onMessage Delivers the server's events, and
 *   `ready` (events may have been missed), `disconnected` and `unauthorized`.
 * @property {(listener: (notification: object) => void) => () => void} onOpen Delivers the alerts that the user taps.
 */

/** Exponential backoff. The jitter spreads the reconnections that follow a server restart. */
function getReconnectDelayMs(failureCount) {
  return Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** failureCount) * (0.5 + Math.random() / 2);
}

/** @returns {PushService} The implementation on the server's WebSocket. */
export function createSocketPushService({ serverUrl, secureStorage, crypto, localAlerts }) {
  const listeners = new Set();
  let sessionToken = null;
  let socket = null;
  let failureCount = 0;
  // One timer serves each state in turn: waiting to reconnect, waiting for a response, waiting to ping.
  let timer;

  const emitEvent = (event) => listeners.forEach((listener) => listener(event));

  function setTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function handleClose(event) {
    closeSocket();
    if (event?.code === UNAUTHORIZED_CLOSE_CODE) {
      sessionToken = null;
      emitEvent({ type: 'unauthorized' });
      return;
    }
    setTimer(openSocket, getReconnectDelayMs(failureCount));
    failureCount += 1;
    emitEvent({ type: 'disconnected' });
  }

  function sendPing() {
    setTimer(() => handleClose(), RESPONSE_TIMEOUT_MS);
    socket.send(JSON.stringify({ type: 'ping' }));
  }

  function handleMessage({ data }) {
    const event = JSON.parse(data);
    failureCount = 0;
    setTimer(sendPing, PING_INTERVAL_MS);
    if (event.type !== 'pong') emitEvent(event);
  }

  function openSocket() {
    setTimer(() => handleClose(), RESPONSE_TIMEOUT_MS);
    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/ws/events`);
    // The token goes in the first message, because addresses end up in proxy logs.
    socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', token: sessionToken }));
    socket.onmessage = handleMessage;
    // A close event follows every error.
    socket.onerror = () => {};
    socket.onclose = handleClose;
  }

  return {
    async registerToken(sendToken) {
      let installationId = await secureStorage.getItem(INSTALLATION_ID_NAME);
      if (installationId === null) {
        installationId = crypto.createUuid();
        await secureStorage.setItem(INSTALLATION_ID_NAME, installationId);
      }
      await sendToken(installationId);
    },
    connect(token) {
      closeSocket();
      sessionToken = token;
      failureCount = 0;
      openSocket();
      return () => {
        sessionToken = null;
        closeSocket();
      };
    },
    checkConnection() {
      if (!sessionToken) return;
      if (!socket) openSocket();
      else if (socket.readyState === WebSocket.OPEN) sendPing();
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    onOpen: (listener) => localAlerts.onPress(listener),
  };
}
