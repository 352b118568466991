/**
 * A PushService with no server: its owner emits the events.
 *
 * @param {object} localAlerts Supplies the taps that `onOpen` delivers.
 * @returns {import('../../../frontend/services/push/socketPushService').PushService & object}
 */
export function createScriptedPushService(localAlerts) {
  const listeners = new Set();
  let connectedToken = null;

  function emitEvent(event) {
    if (connectedToken) listeners.forEach((listener) => listener(event));
  }

  return {
    registerToken: (sendToken) => sendToken('scripted-push-token'),
    connect(sessionToken) {
      connectedToken = sessionToken;
      return () => {
        connectedToken = null;
      };
    },
    checkConnection() {},
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    onOpen: (listener) => localAlerts.onPress(listener),

    isConnected: () => connectedToken !== null,
    emitEvent,
    emitAlert: (notification) => emitEvent({ type: 'notification.created', notification }),
  };
}
