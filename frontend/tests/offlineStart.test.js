import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildApplication,
  buildPermit,
  buildVehicle,
  findPermitCard,
  openPermit,
  openTab,
  pressButton,
  renderApp,
  renderSynchronizedApp,
  restartInAirplaneMode,
  setAppState,
  setClock,
  waitForOfflineCopy,
} from './support';
import { DAY_MS } from '../utils/dates';

test('in airplane mode, a cold start shows the permit, its QR code and when it was last updated', async () => {
  const permit = buildPermit();
  const app = await renderSynchronizedApp({ permits: [permit] });

  await restartInAirplaneMode(app);
  await openPermit(permit);

  expect(screen.getByText('Valid')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline · last updated today/)).toBeOnTheScreen();
});

test.each(['hanging', 'unavailable', 'portal'])(
  'a cold start shows the permit when the phone is connected and the network is %s',
  async (networkFailure) => {
    const permit = buildPermit();
    const app = await renderSynchronizedApp({ permits: [permit] });
    app.api.setNetworkFailure(networkFailure);

    await app.restartApp();
    await openPermit(permit);

    expect(screen.getByText('Valid')).toBeOnTheScreen();
  },
);

test.each(['unavailable', 'portal'])(
  'the permit survives a refresh that meets %s, and another restart',
  async (networkFailure) => {
    const permit = buildPermit();
    const app = await renderSynchronizedApp({ permits: [permit] });
    app.api.setNetworkFailure(networkFailure);
    await app.restartApp();
    await screen.findByText('You are offline');

    await restartInAirplaneMode(app);

    expect(await findPermitCard(permit)).toBeOnTheScreen();
  },
);

test('the permit opens offline 90 days after its last fetch', async () => {
  const permit = buildPermit();
  const app = await renderSynchronizedApp({ permits: [permit] });

  setClock(Date.now() + 90 * DAY_MS);
  await restartInAirplaneMode(app);
  await openPermit(permit);

  expect(screen.getByText('Valid')).toBeOnTheScreen();
});

test('the 500th permit opens offline without having been opened before', async () => {
  const permits = Array.from({ length: 500 }, (_, index) => buildPermit({ number: `CB-G-2026-${100_000 + index}` }));
  const app = await renderSynchronizedApp({ permits });

  await restartInAirplaneMode(app);
  await pressButton('Search permits');
  fireEvent.changeText(screen.getByPlaceholderText('Plate, number or country'), permits[499].number);
  await openPermit(permits[499]);

  expect(screen.getByText(permits[499].number)).toBeOnTheScreen();
});

test('the vehicles open offline without having been opened before', async () => {
  const app = await renderSynchronizedApp({ vehicles: [buildVehicle({ registration: 'CA 555 123' })] });

  await restartInAirplaneMode(app);
  await openTab('Vehicles');

  expect(await screen.findByText('CA 555 123')).toBeOnTheScreen();
});

test('the profile opens offline', async () => {
  const app = await renderSynchronizedApp();

  await restartInAirplaneMode(app);
  await openTab('Account');

  expect(await screen.findByText('Naledi Dlamini')).toBeOnTheScreen();
});

test('an open application opens offline without having been opened before', async () => {
  const application = buildApplication({ status: 'info_requested', infoRequest: 'Send page two.' });
  const app = await renderSynchronizedApp({ applications: [application] });

  await restartInAirplaneMode(app);
  await pressButton(/Info requested/);

  expect(await screen.findByText('Send page two.')).toBeOnTheScreen();
});

test('"last updated" stays at the last successful fetch through a failed one', async () => {
  setClock('2027-03-01T06:15:00Z');
  const permit = buildPermit();
  const app = await renderSynchronizedApp({ permits: [permit] });

  setClock('2027-03-01T09:40:00Z');
  await restartInAirplaneMode(app);
  await openPermit(permit);
  await waitFor(() => expect(app.runtime.queryClient.isFetching()).toBe(0));

  expect(screen.getByText(/last updated today.* 08:15/)).toBeOnTheScreen();
});

test('"last updated" advances with a successful fetch that changes nothing', async () => {
  setClock('2027-03-01T06:15:00Z');
  const app = await renderSynchronizedApp({ permits: [buildPermit()] });
  setClock('2027-03-01T09:40:00Z');
  await setAppState('background');
  await setAppState('active');
  await waitFor(() => expect(app.api.getRequests('GET /me')).toHaveLength(2));
  await waitForOfflineCopy(app);

  await restartInAirplaneMode(app);

  expect(await screen.findByText(/Last updated today.* 11:40/)).toBeOnTheScreen();
});

test('writes are disabled with "You are offline"', async () => {
  const app = await renderSynchronizedApp();

  await app.setAirplaneMode(true);

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New application' })).toBeDisabled();
});

test('writes come back by themselves when the server answers again', async () => {
  const app = await renderSynchronizedApp();
  app.api.setNetworkFailure('unavailable');
  await app.restartApp();
  await screen.findByText('You are offline');

  app.api.setNetworkFailure(null);

  await waitFor(() => expect(screen.getByRole('button', { name: 'New application' })).toBeEnabled());
});

test('Sign-in says "Connect to sign in" when the server cannot be reached', async () => {
  await renderApp({ isSignedIn: false, configure: (_services, api) => api.setNetworkFailure('portal') });

  expect(await screen.findByRole('button', { name: 'Connect to sign in' })).toBeDisabled();
});
