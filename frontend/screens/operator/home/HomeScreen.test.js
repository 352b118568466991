import { screen } from '@testing-library/react-native';

import {
  buildApplication,
  buildDraft,
  buildPermit,
  createAndroidBackButton,
  findHeading,
  findPermitCard,
  getButton,
  getRelativeDate,
  pressButton,
  renderApp,
  testQueryStates,
  typeText,
} from '../../../tests/support';

async function renderHome({ configure, ...records } = {}) {
  const app = await renderApp({ records, configure });
  await findHeading('Permits');
  return app;
}

testQueryStates({ routeName: 'GET /permits', renderScreen: renderHome, loadedText: 'No permits yet' });

test('a new account sees "No permits yet" and can start an application', async () => {
  await renderHome();
  await findHeading('No permits yet');

  await pressButton('New application');

  expect(await findHeading('What will you carry?')).toBeOnTheScreen();
});

test.each([
  ['200 days left', { validTo: getRelativeDate(200) }],
  ['Last day', { validTo: getRelativeDate(0) }],
  ['Starts 1 Mar 2099', { validFrom: '2099-03-01', validTo: '2100-02-28' }],
])('a permit’s card says "%s"', async (expectedText, dates) => {
  const permit = buildPermit(dates);

  await renderHome({ permits: [permit] });

  expect(await findPermitCard(permit)).toHaveAccessibleName(new RegExp(expectedText));
});

test('a revoked permit has no card', async () => {
  const permit = buildPermit({ status: 'revoked', revokedAt: new Date().toISOString() });

  await renderHome({ permits: [permit] });

  expect(await findHeading('No active permits')).toBeOnTheScreen();
  expect(screen.queryByText(permit.number)).toBeNull();
});

test('an application’s row shows its status', async () => {
  await renderHome({ applications: [buildApplication()] });

  expect(await screen.findByRole('button', { name: 'Botswana' })).toHaveTextContent(/Under review/);
});

test('a request for information is listed before a newer draft', async () => {
  const applications = [buildDraft(), buildApplication({ status: 'info_requested', infoRequest: 'Send the policy.' })];

  await renderHome({ applications });

  const [firstRow] = await screen.findAllByRole('button', { name: 'Botswana' });
  expect(firstRow).toHaveTextContent(/Info requested/);
});

describe('search', () => {
  const zambiaPermit = buildPermit({ number: 'CB-G-2026-000777', country: 'ZM', countryName: 'Zambia' });
  const botswanaPermit = buildPermit();

  async function searchPermits(searchText) {
    await renderHome({ permits: [botswanaPermit, zambiaPermit] });
    await pressButton('Search permits');
    await typeText('Plate, number or country', searchText);
  }

  test('keeps only the matching permits', async () => {
    await searchPermits('zam');

    expect(await findPermitCard(zambiaPermit)).toBeOnTheScreen();
    expect(screen.queryByText(botswanaPermit.number)).toBeNull();
  });

  test('closes with Android’s back button', async () => {
    const pressAndroidBack = createAndroidBackButton();
    await searchPermits('zam');

    await pressAndroidBack();

    expect(await findPermitCard(botswanaPermit)).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await searchPermits('Angola');

    expect(await findHeading('No matches')).toBeOnTheScreen();
  });
});

describe('Renew', () => {
  test('is absent 61 days before expiry', async () => {
    const permit = buildPermit({ validTo: getRelativeDate(61) });

    await renderHome({ permits: [permit] });

    await findPermitCard(permit);
    expect(screen.queryByRole('button', { name: 'Renew' })).toBeNull();
  });

  test('opens the wizard at the vehicle step 60 days before expiry', async () => {
    await renderHome({ permits: [buildPermit({ validTo: getRelativeDate(60) })] });

    await pressButton('Renew');

    expect(await screen.findByText('Goods permit renewal for Botswana')).toBeOnTheScreen();
  });

  test('shows the server’s refusal', async () => {
    const { api } = await renderHome({ permits: [buildPermit({ validTo: getRelativeDate(30) })] });
    api.refuseRequests('POST /permits/:id/renew', { status: 409, message: 'This permit is already renewed.' });

    await pressButton('Renew');

    expect(await screen.findByText('This permit is already renewed.')).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    const app = await renderHome({ permits: [buildPermit({ validTo: getRelativeDate(30) })] });
    await screen.findByRole('button', { name: 'Renew' });

    await app.setAirplaneMode(true);

    expect(getButton('Renew')).toBeDisabled();
  });
});
