import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildReviewer, openTab, pressButton, renderApp, SERVER_ERROR, testQueryStates } from '../../tests/support';

async function renderSettings({ configure, ...records } = {}) {
  const app = await renderApp({ records, configure });
  await openTab('Account');
  await pressButton('Notification settings');
  return app;
}

const findSwitch = (name) => screen.findByRole('switch', { name });

testQueryStates({ routeName: 'GET /prefs', renderScreen: renderSettings, loadedText: 'Alert me about' });

test('status alerts have no switch', async () => {
  await renderSettings();

  expect(await screen.findByText('Always on')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Application status' })).toBeNull();
});

test('a switch saves only its category', async () => {
  const { api } = await renderSettings();

  fireEvent.press(await findSwitch('Messages'));

  await waitFor(() => expect(api.records.prefs).toMatchObject({ messages: false, required: true, expiry: true }));
});

test('a lead day joins the summary in order', async () => {
  await renderSettings();

  fireEvent.press(await screen.findByRole('checkbox', { name: '14 days before' }));

  expect(await screen.findByText('We remind you 60, 30, 14 and 7 days before each permit expires.')).toBeOnTheScreen();
});

test('a failed save shows the server’s message and restores the switch', async () => {
  const { api } = await renderSettings();
  api.refuseRequests('PUT /prefs', SERVER_ERROR);

  fireEvent.press(await findSwitch('Messages'));

  expect(await screen.findByText(SERVER_ERROR.message)).toBeOnTheScreen();
  expect(await findSwitch('Messages')).toBeChecked();
});

test('the switches are disabled offline', async () => {
  const app = await renderSettings();
  await findSwitch('Messages');

  await app.setAirplaneMode(true);

  expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(3);
});

test('a reviewer has only the switch for messages', async () => {
  await renderSettings({ user: buildReviewer() });

  expect(await screen.findByRole('switch')).toHaveTextContent(/^Messages/);
  expect(screen.queryByRole('checkbox')).toBeNull();
});
