import { screen } from '@testing-library/react-native';

import { buildNotification, openTab, pressButton, renderSynchronizedApp } from './support';

test('a request that times out says so, and Retry loads the screen', async () => {
  const app = await renderSynchronizedApp({ notifications: [buildNotification()] });
  const { defaults } = app.runtime.httpClient;
  const { timeout } = defaults;
  const releaseResponses = app.api.holdResponses('GET /notifications');
  // httpClient.test.js checks the 15 s itself.
  defaults.timeout = 100;
  await openTab('Notifications, 1 unread');
  await screen.findByText(/That took too long/);

  releaseResponses();
  defaults.timeout = timeout;
  await pressButton('Retry');

  expect(await screen.findByText('Permit approved')).toBeOnTheScreen();
});

test('a 401 in the middle of a session returns to Sign-in', async () => {
  const app = await renderSynchronizedApp();
  app.api.records.token = 'token-after-password-reset';

  await openTab('Notifications');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
