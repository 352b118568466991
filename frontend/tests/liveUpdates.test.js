import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildApplication,
  buildMessage,
  buildNotification,
  buildPermit,
  buildReviewer,
  buildVehicle,
  findPermitCard,
  openTab,
  pressButton,
  renderApp,
  renderSynchronizedApp,
  waitForOfflineCopy,
} from './support';

function deliverNotification(app, notification) {
  app.api.records.notifications.unshift(notification);
  return act(async () => app.services.pushService.emitAlert(notification));
}

test('the push token is registered after sign-in', async () => {
  const app = await renderApp();

  await waitFor(() => expect(app.api.records.pushToken).toBe('scripted-push-token'));
});

test('an approved permit appears on Home', async () => {
  const app = await renderSynchronizedApp();
  const permit = buildPermit();
  app.api.records.permits.push(permit);

  await app.emitEvent({ type: 'permit.changed', permitId: permit.id });

  expect(await findPermitCard(permit)).toBeOnTheScreen();
});

test('a permit event fetches that permit and its vehicle, and no list', async () => {
  const vehicle = buildVehicle();
  const permit = buildPermit({ vehicleId: vehicle.id });
  const app = await renderSynchronizedApp({ permits: [permit], vehicles: [vehicle] });
  app.api.requests.length = 0;
  permit.status = 'revoked';

  await app.emitEvent({ type: 'permit.changed', permitId: permit.id });
  await waitFor(() => expect(app.api.getRequests('GET /vehicles/:id')).toHaveLength(1));
  await waitForOfflineCopy(app);

  expect(app.api.requests.map(({ routeName }) => routeName)).toEqual(['GET /permits/:id', 'GET /vehicles/:id']);
});

test('an application event updates Home with one request', async () => {
  const application = buildApplication();
  const app = await renderSynchronizedApp({ applications: [application] });
  app.api.requests.length = 0;
  application.status = 'info_requested';

  await app.emitEvent({ type: 'application.changed', applicationId: application.id });
  await screen.findByText('Info requested');
  await waitForOfflineCopy(app);

  expect(app.api.requests.map(({ routeName }) => routeName)).toEqual(['GET /applications/:id']);
});

test('a message appears in the open application', async () => {
  const application = buildApplication();
  const app = await renderSynchronizedApp({ applications: [application] });
  await pressButton(/Under review/);
  await waitFor(() => expect(app.api.getRequests('GET /messages')).toHaveLength(1));
  app.api.records.messages.push(buildMessage({ applicationId: application.id, body: 'Which trailer?' }));

  await app.emitEvent({ type: 'message.created', applicationId: application.id });

  expect(await screen.findByText('Which trailer?')).toBeOnTheScreen();
});

test("a paid application appears in the reviewer's queue", async () => {
  const app = await renderApp({ records: { user: buildReviewer() } });
  await screen.findByText('All caught up');
  const application = buildApplication({ businessName: 'Khumalo Coaches' });
  app.api.records.applications.push(application);

  await app.emitEvent({ type: 'application.changed', applicationId: application.id });

  expect(await screen.findByText('Khumalo Coaches')).toBeOnTheScreen();
});

test('a reconnection shows the permit and the alert that were missed', async () => {
  const app = await renderSynchronizedApp();
  const permit = buildPermit();
  const notification = buildNotification({ targetId: permit.id });
  Object.assign(app.api.records, { permits: [permit], notifications: [notification] });

  await app.emitEvent({ type: 'ready' });

  expect(await findPermitCard(permit)).toBeOnTheScreen();
  await waitFor(() => expect(app.services.localAlerts.showAlert.mock.calls).toEqual([[notification]]));
});

test('a notification shows an alert and raises the unread count', async () => {
  const app = await renderSynchronizedApp();
  const notification = buildNotification();

  await deliverNotification(app, notification);

  expect(await screen.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
  expect(app.services.localAlerts.showAlert.mock.calls).toEqual([[notification]]);
});

test('a category that is switched off fills the inbox without an alert', async () => {
  const app = await renderSynchronizedApp();

  await deliverNotification(app, buildNotification({ shouldAlert: false }));

  expect(await screen.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
  expect(app.services.localAlerts.showAlert).not.toHaveBeenCalled();
});

test('a tap on an alert opens its record', async () => {
  const application = buildApplication({ status: 'info_requested', infoRequest: 'Send page two.' });
  const app = await renderSynchronizedApp({ applications: [application] });

  await act(async () =>
    app.services.localAlerts.pressAlert(buildNotification({ targetType: 'application', targetId: application.id })),
  );

  expect(await screen.findByText('The reviewer needs')).toBeOnTheScreen();
});

test('a tap on an alert opens its record from a cold start', async () => {
  const permit = buildPermit();

  await renderApp({
    records: { permits: [permit] },
    configure: ({ localAlerts }) => localAlerts.pressAlert(buildNotification({ targetId: permit.id })),
  });

  expect(await screen.findByLabelText('QR code for the public check')).toBeOnTheScreen();
});

test('with permission refused, the inbox fills and links to the settings', async () => {
  const app = await renderApp({
    records: { notifications: [buildNotification()] },
    configure: ({ localAlerts }) => localAlerts.getPermissionStatus.mockResolvedValue('denied'),
  });

  await openTab('Notifications, 1 unread');
  await pressButton('Open settings');

  expect(await screen.findByText('Permit approved')).toBeOnTheScreen();
  expect(app.services.localAlerts.openSettings).toHaveBeenCalled();
});

test('a socket that the server closes as unauthorized returns to Sign-in, and stays closed', async () => {
  const app = await renderSynchronizedApp();

  await app.emitEvent({ type: 'unauthorized' });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(app.services.pushService.isConnected()).toBe(false);
});
