import { screen, waitFor } from '@testing-library/react-native';

import {
  buildNotification,
  buildPermit,
  findHeading,
  getButton,
  openTab,
  pressButton,
  renderApp,
  setClock,
  testQueryStates,
} from '../../tests/support';

async function renderInbox({ configure, ...records } = {}) {
  const app = await renderApp({ records, configure });
  await openTab(/^Notifications/);
  return app;
}

testQueryStates({ routeName: 'GET /notifications', renderScreen: renderInbox, loadedText: 'Nothing yet' });

test('groups notifications by the agency’s day', async () => {
  setClock('2027-02-07T08:00:00Z');
  const createdAtList = ['2027-02-07T07:00:00Z', '2027-02-06T22:00:00Z', '2027-02-06T21:59:00Z'];

  await renderInbox({ notifications: createdAtList.map((createdAt) => buildNotification({ createdAt })) });

  const texts = await screen.findAllByText(/^(today|yesterday|Permit approved)$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'today',
    'Permit approved',
    'Permit approved',
    'yesterday',
    'Permit approved',
  ]);
});

test('a notification opens its record', async () => {
  const permit = buildPermit();
  await renderInbox({ permits: [permit], notifications: [buildNotification({ targetId: permit.id })] });

  await pressButton('Permit approved');

  expect(await findHeading('Valid')).toBeOnTheScreen();
});

test('opening a notification marks only that one as read', async () => {
  const notifications = [buildNotification(), buildNotification({ title: 'Permit expired' })];
  await renderInbox({ notifications });

  await pressButton('Permit expired');

  await waitFor(() => expect(notifications.map(({ readAt }) => readAt)).toEqual([null, expect.any(String)]));
});

test('"Mark all as read" clears the rows’ marks and the tab’s count', async () => {
  await renderInbox({ notifications: [buildNotification(), buildNotification()] });
  await screen.findByLabelText('Notifications, 2 unread');

  await pressButton('Mark all as read');

  expect(await screen.findByLabelText('Notifications')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Unread/)).toBeNull();
});

test('"Mark all as read" is disabled offline', async () => {
  const app = await renderInbox({ notifications: [buildNotification()] });
  await screen.findByRole('button', { name: 'Mark all as read' });

  await app.setAirplaneMode(true);

  expect(getButton('Mark all as read')).toBeDisabled();
});

test('does not say that alerts are off while the permission is being read', async () => {
  await renderInbox({
    configure: ({ localAlerts }) => localAlerts.getPermissionStatus.mockReturnValue(new Promise(() => {})),
  });

  await findHeading('Nothing yet');

  expect(screen.queryByText(/Alerts are off/)).toBeNull();
});
