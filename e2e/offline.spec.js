const {
  getButton,
  getHeading,
  getPermitCard,
  getQrCode,
  getSheet,
  getText,
  restartWithoutServer,
  restoreApi,
} = require('./flows');
const { expect, openSignedInApp, test } = require('./support');

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };
const NETWORK_FAILURES = {
  'every request hangs': () => {},
  'the server answers 503': (route) => route.fulfill({ status: 503, headers: CORS_HEADERS }),
  'a Wi-Fi portal answers with its own page': (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Log in to Wi-Fi</h1>', headers: CORS_HEADERS }),
};

let operator;
let botswanaPermit;
let namibiaPermit;

test.beforeEach(async ({ page, scenario }) => {
  operator = await scenario.createOperator();
  botswanaPermit = await scenario.createPermit({ ownerId: operator.id, country: 'BW' });
  namibiaPermit = await scenario.createPermit({ ownerId: operator.id, country: 'NA' });
  await openSignedInApp(page, operator);
  await expect(getPermitCard(page, botswanaPermit)).toBeVisible();
});

for (const [failureName, handleRoute] of Object.entries(NETWORK_FAILURES)) {
  test(`a permit opens after a restart when ${failureName}`, async ({ page }) => {
    await restartWithoutServer(page, handleRoute);

    await getPermitCard(page, botswanaPermit).click();

    await expect(getQrCode(page)).toBeVisible();
    await expect(getText(page, botswanaPermit.number)).toBeVisible();
  });
}

test('writes are disabled offline, and come back by themselves', async ({ page }) => {
  await restartWithoutServer(page);
  await expect(getText(page, 'You are offline')).toBeVisible();
  await expect(getButton(page, 'New application')).toBeDisabled();

  await restoreApi(page);

  await expect(getButton(page, 'New application')).toBeEnabled();
  await expect(getText(page, 'You are offline')).toBeHidden();
});

test('Permit display switches to Portuguese and French offline', async ({ page }) => {
  await restartWithoutServer(page);
  await getPermitCard(page, botswanaPermit).click();

  await getButton(page, 'Language: English').click();
  await getSheet(page).getByRole('radio', { name: 'Português' }).click();
  await expect(getHeading(page, 'Válida')).toBeVisible();
  await expect(getText(page, 'Mercadorias')).toBeVisible();

  await getButton(page, 'Language: Português').click();
  await getSheet(page).getByRole('radio', { name: 'Français' }).click();
  await expect(getHeading(page, 'Valide')).toBeVisible();
  await expect(getText(page, 'Titulaire')).toBeVisible();
});

test('Home searches by registration, number and country offline', async ({ page }) => {
  await restartWithoutServer(page);
  await getButton(page, 'Search permits').click();
  const searches = [
    { text: namibiaPermit.registration.replaceAll(' ', '').toLowerCase(), match: namibiaPermit, other: botswanaPermit },
    { text: botswanaPermit.number, match: botswanaPermit, other: namibiaPermit },
    { text: 'namibia', match: namibiaPermit, other: botswanaPermit },
  ];

  for (const { text, match, other } of searches) {
    await page.getByRole('searchbox').fill(text);

    await expect(getPermitCard(page, match)).toBeVisible();
    await expect(getPermitCard(page, other)).toBeHidden();
  }
});

test('the stored copy holds no readable permit', async ({ page }) => {
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));

  expect(storedText).toContain('permits');
  expect(storedText).not.toContain(botswanaPermit.number);
  expect(storedText).not.toContain(botswanaPermit.registration);
  expect(storedText).not.toContain(operator.businessName);
});
