import {
  buildNotification,
  buildPermit,
  findPermitCard,
  renderSynchronizedApp,
  restartInAirplaneMode,
} from '../tests/support';
import { runBackgroundSync } from './backgroundSync';

async function runTaskInNewProcess(app) {
  app.closeApp();
  await app.startProcess();
  return runBackgroundSync(app.services);
}

test('a permit approved while the app was closed then opens offline', async () => {
  const app = await renderSynchronizedApp();
  const permit = buildPermit();
  app.api.records.permits.push(permit);

  await runTaskInNewProcess(app);
  await restartInAirplaneMode(app);

  expect(await findPermitCard(permit)).toBeOnTheScreen();
});

test('a notification that arrived while the app was closed shows an alert', async () => {
  const app = await renderSynchronizedApp();
  const notification = buildNotification();
  app.api.records.notifications.push(notification);

  await runTaskInNewProcess(app);

  expect(app.services.localAlerts.showAlert.mock.calls).toEqual([[notification]]);
});

test('a notification that the socket delivered shows no second alert', async () => {
  const app = await renderSynchronizedApp();
  const notification = buildNotification();
  app.api.records.notifications.push(notification);
  await app.emitEvent({ type: 'notification.created', notification });

  await runTaskInNewProcess(app);

  expect(app.services.localAlerts.showAlert).not.toHaveBeenCalled();
});

test('what was unread before sign-in shows no alert', async () => {
  const app = await renderSynchronizedApp({ notifications: [buildNotification()] });
  const firstShowAlert = app.services.localAlerts.showAlert;

  await runTaskInNewProcess(app);

  expect([...firstShowAlert.mock.calls, ...app.services.localAlerts.showAlert.mock.calls]).toEqual([]);
});

test('a locked secure store fails the task and keeps the permits', async () => {
  const permit = buildPermit();
  const app = await renderSynchronizedApp({ permits: [permit] });
  app.secureStorage.getItem.mockRejectedValueOnce(new Error('Keychain is locked'));

  expect(await runTaskInNewProcess(app)).toBe(false);

  await restartInAirplaneMode(app);
  expect(await findPermitCard(permit)).toBeOnTheScreen();
});
