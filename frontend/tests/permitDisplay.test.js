import { screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import {
  buildPermit,
  getRelativeDate,
  openPermit,
  pressButton,
  renderSynchronizedApp,
  restartInAirplaneMode,
  setAppState,
  setClock,
  waitForOfflineCopy,
} from './support';
import { DAY_MS, HOUR_MS } from '../utils/dates';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

async function renderOpenPermit(permit = buildPermit()) {
  const app = await renderSynchronizedApp({ permits: [permit] });
  await openPermit(permit);
  await waitForOfflineCopy(app);
  return app;
}

test('brightness goes up on opening, and is restored on leaving', async () => {
  const { brightness } = (await renderOpenPermit()).services;
  expect(brightness.raise).toHaveBeenCalledTimes(1);
  expect(brightness.restore).not.toHaveBeenCalled();

  await pressButton('Close');

  await waitFor(() => expect(brightness.restore).toHaveBeenCalledTimes(1));
});

test('brightness is restored in the background, and goes up again on return', async () => {
  const { brightness } = (await renderOpenPermit()).services;

  await setAppState('background');
  expect(brightness.restore).toHaveBeenCalledTimes(1);
  await setAppState('active');

  expect(brightness.raise).toHaveBeenCalledTimes(2);
});

test('the screen stays awake only while the permit is open', async () => {
  await renderOpenPermit();
  const [tag] = activateKeepAwakeAsync.mock.lastCall;
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(tag);

  await pressButton('Close');

  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledWith(tag));
});

test('a brightness error does not hide the permit', async () => {
  const permit = buildPermit();
  const app = await renderSynchronizedApp({ permits: [permit] });
  app.services.brightness.raise.mockRejectedValue(new Error('No current activity'));

  await openPermit(permit);
  await waitForOfflineCopy(app);

  expect(screen.getByText('Valid')).toBeOnTheScreen();
});

test("the status changes at the agency's midnight while the screen is open", async () => {
  setClock('2027-02-07T21:00:00Z');
  await renderOpenPermit(buildPermit({ validTo: '2027-02-07' }));
  await setAppState('background');
  setClock('2027-02-07T21:59:57Z');
  await setAppState('active');
  expect(screen.getByText('Valid')).toBeOnTheScreen();

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
});

test('a permit stays valid when the phone restarts offline with its clock before the start date', async () => {
  const permit = buildPermit({ validFrom: getRelativeDate(-1) });
  const app = await renderSynchronizedApp({ permits: [permit] });

  setClock(Date.now() - 10 * DAY_MS);
  await restartInAirplaneMode(app);
  await openPermit(permit);

  expect(screen.getByText('Valid')).toBeOnTheScreen();
});

test('a permit that the phone has learned is revoked stays revoked after an offline restart', async () => {
  const permit = buildPermit();
  const app = await renderOpenPermit(permit);
  permit.status = 'revoked';
  await app.emitEvent({ type: 'permit.changed', permitId: permit.id });
  await screen.findByText('Revoked');

  await restartInAirplaneMode(app);
  await pressButton(/Past permits/);
  await pressButton(new RegExp(permit.registration));
  await screen.findByLabelText('QR code for the public check');

  expect(screen.getByText('Revoked')).toBeOnTheScreen();
});

test('a revocation outranks a copy of the permit whose fetch time is later', async () => {
  const permit = buildPermit();
  const app = await renderOpenPermit(permit);
  app.api.holdResponses('GET /permits/:id');
  permit.status = 'revoked';
  setClock(Date.now() - HOUR_MS);

  await app.emitEvent({ type: 'ready' });

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
});

test('Share hands the PDF to the share sheet', async () => {
  const permit = buildPermit();
  const { sharing } = (await renderOpenPermit(permit)).services;

  await pressButton('Share');

  await waitFor(() => expect(sharing.sharePdf).toHaveBeenCalled());
  const [{ fileName, bytes }] = sharing.sharePdf.mock.lastCall;
  expect([fileName, String.fromCharCode(...bytes)]).toEqual([`${permit.number}.pdf`, `%PDF-1.4 ${permit.number}`]);
});
