import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildApplicant,
  buildApplication,
  buildOperator,
  buildPermit,
  buildReviewer,
  buildVehicle,
  findPermitCard,
  openPermit,
  openTab,
  pressButton,
  readStoredRows,
  renderApp,
  renderSynchronizedApp,
  restartInAirplaneMode,
  waitForOfflineCopy,
} from './support';

async function listStorageKeys() {
  return (await readStoredRows()).map(([storageKey]) => storageKey);
}

/** Overwrites the row whose key contains `keyPart`, and returns that key. */
async function corruptRow(keyPart) {
  const storageKey = (await listStorageKeys()).find((key) => key.includes(keyPart));
  await AsyncStorage.setItem(storageKey, 'corrupt');
  return storageKey;
}

async function signOut() {
  await openTab('Account');
  await pressButton('Sign out');
  await screen.findByText(/Your permits will leave this phone/);
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByText('Cross-border permits on your phone');
}

async function restartWithRefusedToken(app) {
  app.api.records.token = 'token-after-password-reset';
  await app.restartApp();
  await screen.findByText(/You have been signed out/);
}

function switchToAnotherOperator(api) {
  Object.assign(api.records, { user: buildOperator(), permits: [], vehicles: [] });
}

describe('on disk', () => {
  test('no record and no token is readable', async () => {
    const app = await renderSynchronizedApp({ permits: [buildPermit()], vehicles: [buildVehicle()] });

    const rows = await readStoredRows();
    const decodedParts = rows.flatMap(([, text]) => text.split('.').map(atob));

    expect(rows.length).toBeGreaterThan(4);
    expect([...rows.flat(), ...decodedParts].join()).not.toMatch(
      new RegExp(`CB-G-|LM 21|Dlamini|8001015009087|${app.api.records.token}`),
    );
  });

  test("a reviewer's data is never stored", async () => {
    const application = buildApplication({ applicant: buildApplicant() });
    const app = await renderApp({ records: { user: buildReviewer(), applications: [application] } });

    await pressButton(/Dlamini Haulage/);
    await screen.findByText('Naledi Dlamini');
    await app.runtime.persister.waitForSave();

    expect(await readStoredRows()).toEqual([]);
  });
});

describe('damaged storage', () => {
  test('a lost key discards the cache, and the app fetches it again', async () => {
    const permit = buildPermit();
    const app = await renderSynchronizedApp({ permits: [permit] });
    app.secureStorage.values.delete('tsela.cacheKey');

    await app.restartApp();
    await waitForOfflineCopy(app);
    await restartInAirplaneMode(app);

    expect(await findPermitCard(permit)).toBeOnTheScreen();
  });

  test('a corrupt vehicle row leaves the permits', async () => {
    const permit = buildPermit();
    const app = await renderSynchronizedApp({ permits: [permit], vehicles: [buildVehicle()] });
    const vehicleKey = await corruptRow('/vehicles/');

    await restartInAirplaneMode(app);

    expect(await findPermitCard(permit)).toBeOnTheScreen();
    await waitFor(async () => expect(await listStorageKeys()).not.toContain(vehicleKey));
  });

  test('a corrupt profile row leaves the permits within reach offline', async () => {
    const permit = buildPermit();
    const app = await renderSynchronizedApp({ permits: [permit] });
    await corruptRow('/me/');

    await restartInAirplaneMode(app);
    await pressButton('Show saved permits');

    expect(await findPermitCard(permit)).toBeOnTheScreen();
  });

  test('a secure store that throws discards nothing', async () => {
    const permit = buildPermit();
    const app = await renderSynchronizedApp({ permits: [permit] });
    jest.spyOn(console, 'error').mockImplementation(() => {});
    app.secureStorage.getItem.mockRejectedValueOnce(new Error('User interaction is not allowed'));
    app.secureStorage.getItem.mockRejectedValueOnce(new Error('User interaction is not allowed'));

    await restartInAirplaneMode(app);
    await pressButton('Restart Tsela');

    expect(await findPermitCard(permit)).toBeOnTheScreen();
  });
});

describe('after a 401', () => {
  test('the saved permits open from Sign-in, after an offline restart too', async () => {
    const permit = buildPermit();
    const app = await renderSynchronizedApp({ permits: [permit] });
    await restartWithRefusedToken(app);

    await restartInAirplaneMode(app);
    await pressButton('Show saved permits');
    await openPermit(permit);

    expect(screen.getByText('Valid')).toBeOnTheScreen();
  });

  test('the token and everything but the permits leave the phone', async () => {
    const app = await renderSynchronizedApp({ permits: [buildPermit()], vehicles: [buildVehicle()] });
    const { token } = app.api.records;

    await restartWithRefusedToken(app);

    await waitFor(async () =>
      expect((await listStorageKeys()).filter((key) => !key.includes('/permits/'))).toEqual([]),
    );
    expect([...app.secureStorage.values.values()].join()).not.toContain(token);
  });

  test('a permit that is on the screen stays open', async () => {
    const permit = buildPermit();
    const app = await renderSynchronizedApp({ permits: [permit] });
    await openPermit(permit);

    await app.emitEvent({ type: 'unauthorized' });

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Share' })).toBeNull());
    expect(screen.getByLabelText('QR code for the public check')).toBeOnTheScreen();
  });

  test('another account that signs in gets none of the saved permits', async () => {
    const permit = buildPermit();
    const app = await renderSynchronizedApp({ permits: [permit] });
    await restartWithRefusedToken(app);
    switchToAnotherOperator(app.api);
    app.api.holdResponses('GET /permits');

    await pressButton('Sign in');
    await screen.findByRole('button', { name: 'New application' });

    expect(screen.queryByText(permit.number)).toBeNull();
    expect((await listStorageKeys()).join()).not.toContain('permits');
  });
});

describe('sign-out', () => {
  test('works offline, and removes the token, the cache and its key', async () => {
    const app = await renderSynchronizedApp({ permits: [buildPermit()] });
    await app.setAirplaneMode(true);

    await signOut();

    await waitFor(() => expect([...app.secureStorage.values.keys()]).toEqual([]));
    expect(await readStoredRows()).toEqual([]);
  });

  test('leaves no permit to open from Sign-in', async () => {
    await renderSynchronizedApp({ permits: [buildPermit()] });

    await signOut();

    expect(screen.queryByRole('button', { name: 'Show saved permits' })).toBeNull();
  });

  test('removes the alerts and the temporary files', async () => {
    const { localAlerts, temporaryFiles } = (await renderSynchronizedApp()).services;
    temporaryFiles.deleteAll.mockClear();

    await signOut();

    expect(localAlerts.cancelAll).toHaveBeenCalled();
    expect(temporaryFiles.deleteAll).toHaveBeenCalled();
  });

  test('warns about the saved permits when the profile is lost', async () => {
    const app = await renderSynchronizedApp({ permits: [buildPermit()] });
    await corruptRow('/me/');
    await restartInAirplaneMode(app);

    await pressButton('Sign out');

    expect(await screen.findByText(/Your permits will leave this phone/)).toBeOnTheScreen();
  });

  test('that a kill interrupts leaves no permit for the next person', async () => {
    const app = await renderSynchronizedApp({ permits: [buildPermit()] });
    app.secureStorage.values.delete('tsela.session');

    await app.restartApp();
    await screen.findByText('Cross-border permits on your phone');

    expect(await readStoredRows()).toEqual([]);
  });

  test("ends the device's session on the server", async () => {
    const app = await renderSynchronizedApp();

    await signOut();

    await waitFor(() => expect(app.api.getRequests('DELETE /session')).toHaveLength(1));
  });

  test("shows the next account nothing of the last one's", async () => {
    const permit = buildPermit();
    const app = await renderSynchronizedApp({ permits: [permit] });
    await signOut();
    switchToAnotherOperator(app.api);
    app.api.holdResponses('GET /permits');

    await pressButton('Sign in');
    await screen.findByRole('button', { name: 'New application' });

    expect(screen.queryByText(permit.number)).toBeNull();
  });
});
