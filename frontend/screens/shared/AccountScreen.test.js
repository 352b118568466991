import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import {
  buildOperator,
  buildPermit,
  buildProfile,
  buildReviewer,
  getButton,
  openTab,
  pressButton,
  pressSheetButton,
  renderApp,
  SERVER_ERROR,
} from '../../tests/support';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

async function renderAccount(records) {
  const app = await renderApp({ records });
  await openTab('Account');
  return app;
}

test('shows the profile with the ID number masked', async () => {
  await renderAccount();

  expect(await screen.findByText('•••••••••• 087')).toBeOnTheScreen();
  expect(screen.queryByText(/8001015009087/)).toBeNull();
});

test('masks a sole proprietor’s registration number, which is their ID number', async () => {
  await renderAccount({ user: buildOperator({ profile: buildProfile({ regNumber: '800101 5009 087' }) }) });

  expect(await screen.findAllByText('•••••••••• 087')).toHaveLength(2);
});

test('opens the server’s privacy notice', async () => {
  const { api } = await renderAccount();

  fireEvent.press(await screen.findByRole('link', { name: 'Privacy notice' }));

  expect(openBrowserAsync).toHaveBeenLastCalledWith(`${api.serverUrl}/privacy`);
});

test('starts an email to the agency', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderAccount();

  await pressButton('Contact the agency');
  await pressButton('Send an email');

  expect(openUrl).toHaveBeenLastCalledWith('mailto:permits@example.test');
});

test('sign-out warns that the permits leave the phone, then returns to Sign-in', async () => {
  await renderAccount();

  await pressButton('Sign out');
  expect(await screen.findByText(/Your permits will leave this phone/)).toBeOnTheScreen();
  await pressSheetButton('Sign out?', 'Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('data deletion', () => {
  test('the confirmation counts the active permits', async () => {
    await renderAccount({ permits: [buildPermit(), buildPermit()] });

    await pressButton('Request data deletion');

    expect(await screen.findByText(/within 30 days.*Your 2 active permits/)).toBeOnTheScreen();
  });

  test('a confirmed request shows "Request received" in place of the action', async () => {
    await renderAccount();

    await pressButton('Request data deletion');
    await pressButton('Request deletion');

    expect(await screen.findByText('Request received')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Request data deletion' })).toBeNull();
  });

  test('an earlier request shows its due date', async () => {
    const profile = buildProfile({ deletionRequestedAt: '2027-01-31T22:30:00Z' });

    await renderAccount({ user: buildOperator({ profile }) });

    expect(await screen.findByText(/clear your personal details by 3 Mar 2027/)).toBeOnTheScreen();
  });

  test('a failed request shows the server’s message with Retry', async () => {
    const { api } = await renderAccount();
    api.refuseRequests('POST /deletion-request', SERVER_ERROR);

    await pressButton('Request data deletion');
    await pressButton('Request deletion');

    expect(await screen.findByText(SERVER_ERROR.message)).toBeOnTheScreen();
    expect(getButton('Retry')).toBeEnabled();
  });

  test('is not offered to a reviewer', async () => {
    await renderAccount({ user: buildReviewer() });

    await screen.findByText('Agency reviewer');

    expect(screen.queryByRole('button', { name: 'Request data deletion' })).toBeNull();
  });
});
