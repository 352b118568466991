const CACHE_NAME = 'tsela-check';
const OFFLINE_PAGE_URL = '/check/offline';
const VERIFICATION_DATA_URL = '/check/verification-data';
const NETWORK_TIMEOUT_MS = 4000;

// addAll is atomic: a failed refresh leaves the previous entries in place.
async function refreshCache() {
  const cache = await caches.open(CACHE_NAME);
  await cache.addAll([OFFLINE_PAGE_URL, VERIFICATION_DATA_URL]);
}

async function fetchCompleteResponse(request) {
  const response = await fetch(request);
  if (response.status >= 500 || response.status === 429) {
    throw new Error(`The public check returned status ${response.status}`);
  }
  // A connection can stall after the headers, so the timeout has to cover the body.
  await response.clone().arrayBuffer();
  return response;
}

function rejectAfterTimeout() {
  return new Promise((resolve, reject) => {
    setTimeout(() => reject(new Error(`No response within ${NETWORK_TIMEOUT_MS} ms`)), NETWORK_TIMEOUT_MS);
  });
}

async function respondToCheck(event) {
  const onlineResponse = fetchCompleteResponse(event.request);
  // A response that arrives after the timeout still refreshes the cache. Offline, there is nothing to refresh.
  event.waitUntil(onlineResponse.then(refreshCache).catch(() => undefined));
  try {
    return await Promise.race([onlineResponse, rejectAfterTimeout()]);
  } catch {
    return (await caches.match(OFFLINE_PAGE_URL, { ignoreVary: true })) || onlineResponse;
  }
}

self.addEventListener('install', (event) => {
  event.waitUntil(refreshCache().then(() => self.skipWaiting()));
});

self.addEventListener('fetch', (event) => {
  if (event.request.mode === 'navigate') {
    event.respondWith(respondToCheck(event));
  }
});
