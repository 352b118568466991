const { openTab } = require('../flows');
const { openSignedInApp, test } = require('../support');
const { captureScreen } = require('./capture');
const { pressControl } = require('./steps');

const CORS_HEADERS = { 'access-control-allow-origin': '*' };
const APPLICATION_URL = /\/api\/applications\/[0-9a-f-]{36}$/;

const SCREENS = {
  home: { url: '**/api/permits?*', title: 'Permits' },
  vehicles: { url: '**/api/vehicles*', title: 'Vehicles', open: (page) => openTab(page, 'Vehicles') },
  notifications: {
    url: /\/api\/notifications(\?|$)/,
    title: 'Notifications',
    open: (page) => openTab(page, 'Notifications'),
  },
  application: { url: APPLICATION_URL, title: 'Application', open: (page) => pressControl(page, /Under review/) },
  wizard: { url: '**/api/catalog', title: 'Application', open: (page) => pressControl(page, 'New application') },
  'past-permits': {
    url: '**/api/permits?scope=past*',
    title: 'Past permits',
    permitCount: 4,
    open: (page) => pressControl(page, 'Past permits'),
  },
  'notification-settings': {
    url: '**/api/prefs',
    title: 'Notification settings',
    async open(page) {
      await openTab(page, 'Account');
      await pressControl(page, 'Notification settings');
    },
  },
  document: {
    url: '**/api/documents/*',
    title: 'Insurance',
    async open(page) {
      await pressControl(page, /Under review/);
      await pressControl(page, /^Insurance/);
    },
  },
  queue: { url: '**/api/applications?*', title: 'Queue', isForReviewer: true },
  review: {
    url: APPLICATION_URL,
    title: 'Review',
    isForReviewer: true,
    open: (page) => pressControl(page, /^Maluti Coaches/),
  },
};

function refuseRequest(route, status, message) {
  return route.fulfill({ status, headers: CORS_HEADERS, json: { code: 'refused', message, fieldErrors: {} } });
}

for (const [name, { url, title, open, permitCount, isForReviewer }] of Object.entries(SCREENS)) {
  test(`${name}: loading, failed and offline`, async ({ page, context, scenario }) => {
    const operator = await scenario.createOperator();
    await scenario.createApplication({ ownerId: operator.id, status: 'under_review' });
    if (permitCount) await scenario.createPermits({ ownerId: operator.id, count: permitCount });
    let releaseRequests;
    const release = new Promise((resolve) => (releaseRequests = resolve));
    await page.route(url, (route) =>
      release.then(() => refuseRequest(route, 429, 'Too many requests. Try again in a minute.')),
    );

    await openSignedInApp(page, isForReviewer ? await scenario.createReviewer() : operator);
    await open?.(page);
    await captureScreen(page, `${name}-loading`, title);
    releaseRequests();
    await captureScreen(page, `${name}-error`, 'This did not load');
    await context.setOffline(true);
    await captureScreen(page, `${name}-offline-unsaved`, 'Not on this phone yet');
  });
}

test('an empty queue', async ({ page, scenario }) => {
  await page.route('**/api/applications?*', (route) =>
    route.fulfill({ headers: CORS_HEADERS, json: { results: [], next: null } }),
  );
  await page.route('**/api/applications/queue-counts', (route) =>
    route.fulfill({ headers: CORS_HEADERS, json: { underReview: 0, infoRequested: 0 } }),
  );
  await openSignedInApp(page, await scenario.createReviewer());
  await captureScreen(page, 'queue-empty', 'All caught up');
});

test('an account that cannot be fetched', async ({ page, scenario }) => {
  await page.route('**/api/**', (route) => route.abort());
  await openSignedInApp(page, await scenario.createReviewer());
  await captureScreen(page, 'account-unavailable', 'Not on this phone yet');
});

test('an ended session', async ({ page, scenario }) => {
  const operator = await scenario.createOperator();
  await scenario.createPermit({ ownerId: operator.id });
  await openSignedInApp(page, operator);

  await page.route('**/api/permits/*', (route) => refuseRequest(route, 401, 'Sign in again.'));
  await pressControl(page, /^Goods permit/);
  await page.getByRole('button', { name: 'Share' }).waitFor({ state: 'hidden' });
  await pressControl(page, 'Close');
  await captureScreen(page, 'sign-in-session-ended', 'Show saved permits');
  await pressControl(page, 'Show saved permits');
  await captureScreen(page, 'saved-permits', 'days left');
});

test('recovery', async ({ page }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('Storage is unavailable.');
    };
  });
  await page.goto('/');
  await captureScreen(page, 'recovery', 'Tsela hit a problem');
});
