const { expect } = require('@playwright/test');

const { SERVER_URL, openSignedInApp } = require('../support');

const API_URL_PATTERN = `${SERVER_URL}/api/**`;

/** Opens the app and waits until it receives live events. Returns the array that collects the WebSocket's events. */
async function openConnectedApp(page, account) {
  const socketEvents = [];
  page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => socketEvents.push(JSON.parse(payload))));
  // Notifications that precede this response are not announced on a phone that has just signed in.
  const inboxResponse = page.waitForResponse(/\/api\/notifications\?unread=true/);
  await openSignedInApp(page, account);
  await inboxResponse;
  await expect.poll(() => socketEvents).toContainEqual({ type: 'ready' });
  return socketEvents;
}

function listNotificationTypes(socketEvents) {
  return socketEvents
    .filter(({ type }) => type === 'notification.created')
    .map(({ notification }) => notification.eventType);
}

/**
 * Restarts the app with the server cut off. `handleRoute` answers each API request; by default it fails at once.
 * The preview's own files still load, as a phone's bundle does.
 */
async function restartWithoutServer(page, handleRoute = (route) => route.abort('internetdisconnected')) {
  await page.route(API_URL_PATTERN, handleRoute);
  await page.routeWebSocket(/\/ws\/events/, (socket) => socket.close());
  await page.reload();
}

async function restoreApi(page) {
  await page.unroute(API_URL_PATTERN);
}

/** Reads `path` from the API as `account`, to check what the server has stored. */
async function fetchFromApi(account, path) {
  const response = await fetch(`${SERVER_URL}/api${path}`, { headers: { Authorization: `Bearer ${account.token}` } });
  if (!response.ok) throw new Error(`GET ${path} returned status ${response.status}`);
  return response.json();
}

module.exports = { fetchFromApi, listNotificationTypes, openConnectedApp, restartWithoutServer, restoreApi };
