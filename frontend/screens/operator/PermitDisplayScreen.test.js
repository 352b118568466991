import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import {
  buildApplication,
  buildNotification,
  buildPermit,
  findHeading,
  getButton,
  getRelativeDate,
  openAlert,
  openPermit,
  pressButton,
  renderApp,
  selectOption,
  setClock,
  testQueryStates,
} from '../../tests/support';

jest.mock('react-native-qrcode-svg', () => ({ __esModule: true, default: jest.fn(() => null) }));

const CLOCK_PATTERN = /^\d\d:\d\d:\d\d$/;

async function renderActivePermit(permit = buildPermit()) {
  const app = await renderApp({ records: { permits: [permit] } });
  await openPermit(permit);
  return app;
}

/** Opens `permit` from an alert, with both lists still loading. */
async function renderPermitFromAlert(permit, { eventType = 'approved', applications = [], configure } = {}) {
  const app = await renderApp({
    records: { permits: [permit], applications },
    configure(services, api) {
      api.holdResponses('GET /permits');
      configure?.(services, api);
    },
  });
  await findHeading('Permits');
  await openAlert(app, { eventType, targetId: permit.id });
  return app;
}

testQueryStates({
  routeName: 'GET /permits/:id',
  renderScreen: (options) => renderPermitFromAlert(buildPermit(), options),
  loadedText: 'Valid',
});

test('shows what an official checks', async () => {
  await renderActivePermit(buildPermit({ validFrom: '2020-03-02', validTo: '2099-03-01' }));

  const expectedTexts = ['Valid', 'CB-G-2026-004512', 'Dlamini Haulage', 'LM 21 ZX GP', 'Goods', 'Tlokweng in and out'];
  for (const text of [...expectedTexts, '2 Mar 2020', '1 Mar 2099']) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('the QR code holds the address of the public check', async () => {
  const permit = buildPermit();

  await renderActivePermit(permit);

  expect(QRCode.mock.lastCall[0].value).toBe(permit.publicCheckUrl);
});

test('the clock runs without redrawing the QR code', async () => {
  setClock('2027-02-07T08:00:00Z');
  await renderActivePermit(buildPermit({ validFrom: '2027-01-01', validTo: '2027-12-31' }));
  expect(screen.getByText(CLOCK_PATTERN)).toHaveTextContent(/^10:0/);
  QRCode.mockClear();

  setClock('2027-02-07T09:00:00Z');

  expect(await screen.findByText(/^11:00:\d\d$/)).toBeOnTheScreen();
  expect(QRCode).not.toHaveBeenCalled();
});

test.each([
  ['Expired', { validTo: getRelativeDate(-1) }],
  ['Not yet valid', { validFrom: getRelativeDate(1) }],
  ['Revoked', { status: 'revoked', revokedAt: '2026-11-05T08:00:00Z', revocationReason: 'Forged insurance.' }],
])('the banner says "%s" and has no clock', async (expectedTitle, overrides) => {
  await renderPermitFromAlert(buildPermit(overrides));

  expect(await findHeading(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByText(CLOCK_PATTERN)).toBeNull();
});

test('a revoked permit shows the reason', async () => {
  const revocation = { status: 'revoked', revokedAt: '2026-11-05T08:00:00Z', revocationReason: 'Forged insurance.' };

  await renderPermitFromAlert(buildPermit(revocation));

  expect(await screen.findByText('Forged insurance.')).toBeOnTheScreen();
});

test('opening a saved permit fetches its current status', async () => {
  const permit = buildPermit();
  const app = await renderApp({ records: { permits: [permit] } });
  await screen.findByText(permit.number);
  Object.assign(app.api.records.permits[0], { status: 'revoked', revokedAt: '2026-11-05T08:00:00Z' });

  await pressButton(new RegExp(permit.number));

  expect(await findHeading('Revoked')).toBeOnTheScreen();
  expect(app.api.getRequests('GET /permits/:id')).toHaveLength(1);
});

test('a revocation that is known only from its alert shows no date', async () => {
  const permit = buildPermit();
  const app = await renderActivePermit(permit);
  await app.setAirplaneMode(true);

  const notification = buildNotification({ eventType: 'revoked', targetId: permit.id });
  await app.emitEvent({ type: 'notification.created', notification });

  expect(await findHeading('Revoked')).toBeOnTheScreen();
  expect(screen.queryByText(/1970/)).toBeNull();
});

test.each([
  ['Português', ['Válida', 'Titular', 'Mercadorias', 'Entrada e saída por Tlokweng']],
  ['Français', ['Valide', 'Titulaire', 'Marchandises', 'Entrée et sortie par Tlokweng']],
])('switches to %s offline', async (languageName, expectedTexts) => {
  const app = await renderActivePermit();
  await app.setAirplaneMode(true);

  await pressButton('Language: English');
  await selectOption(languageName);

  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('an expiry reminder leads to the renewal', async () => {
  await renderPermitFromAlert(buildPermit({ validTo: getRelativeDate(30) }), { eventType: 'expiring' });

  await pressButton('Renew');

  expect(await screen.findByText('Goods permit renewal for Botswana')).toBeOnTheScreen();
});

test('"Apply again" on an expired permit opens a draft', async () => {
  const application = buildApplication({ status: 'approved' });
  const permit = buildPermit({ validTo: getRelativeDate(-1), applicationId: application.id });
  await renderPermitFromAlert(permit, { applications: [application] });

  await pressButton('Apply again');

  expect(await findHeading('Which vehicle?')).toBeOnTheScreen();
});

describe('surrendering', () => {
  test('revokes the permit after confirmation', async () => {
    await renderActivePermit();

    await pressButton(/Surrender the permit/);
    await pressButton('Surrender permit');

    expect(await findHeading('Revoked')).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    const app = await renderActivePermit();
    await app.setAirplaneMode(true);

    await pressButton(/Surrender the permit/);

    expect(getButton('Surrender permit')).toBeDisabled();
  });
});
