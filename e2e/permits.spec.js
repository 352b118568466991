const fs = require('node:fs/promises');

const {
  addDays,
  pressAndConfirmInSheet,
  formatDate,
  getButton,
  getHeading,
  getPermitCard,
  getText,
} = require('./flows');
const { expect, openSignedInApp, test } = require('./support');

const TIME_ZONES = ['Africa/Johannesburg', 'Africa/Luanda', 'America/Los_Angeles'];

async function openPermit(page, scenario) {
  const operator = await scenario.createOperator();
  const permit = await scenario.createPermit({ ownerId: operator.id });
  await openSignedInApp(page, operator);
  await getPermitCard(page, permit).click();
  return permit;
}

test('surrendering a permit revokes it', async ({ page, secondPage: officialPage, scenario }) => {
  const permit = await openPermit(page, scenario);

  await pressAndConfirmInSheet(page, 'Sold this vehicle? Surrender the permit', 'Surrender permit');

  await expect(getHeading(page, 'Revoked')).toBeVisible();
  await officialPage.goto(permit.publicCheckUrl);
  await expect(getHeading(officialPage, 'Revoked')).toBeVisible();
});

test('Share hands over a PDF named after the permit', async ({ page, scenario }) => {
  const permit = await openPermit(page, scenario);

  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Share').click()]);

  expect(download.suggestedFilename()).toBe(`${permit.number}.pdf`);
  expect(await fs.readFile(await download.path(), 'latin1')).toMatch(/^%PDF-.*%%EOF\s*$/s);
});

test('Apply again on an expired permit opens a draft for its vehicle and country', async ({ page, scenario }) => {
  const operator = await scenario.createOperator();
  const permit = await scenario.createPermit({ ownerId: operator.id, daysLeft: -5 });
  await openSignedInApp(page, operator);
  await page.getByRole('button', { name: 'Past permits' }).click();
  await page.getByRole('button', { name: permit.number }).click();
  await expect(getHeading(page, 'Expired')).toBeVisible();

  await getButton(page, 'Apply again').click();

  await expect(getText(page, 'Goods permit for Botswana')).toBeVisible();
  await expect(page.getByRole('radio', { name: permit.registration })).toBeChecked();
});

for (const timezoneId of TIME_ZONES) {
  test.describe(`on a phone set to ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a permit shows the agency’s dates, and expires at the agency’s midnight', async ({ page, scenario }) => {
      await page.clock.install();
      const permit = await openPermit(page, scenario);

      await expect(getText(page, formatDate(permit.validFrom))).toBeVisible();
      await expect(getText(page, formatDate(permit.validTo))).toBeVisible();

      await page.clock.pauseAt(`${permit.validTo}T23:59:59+02:00`);
      await expect(getHeading(page, 'Valid')).toBeVisible();

      await page.clock.pauseAt(`${addDays(permit.validTo, 1)}T00:00:01+02:00`);
      await expect(getHeading(page, 'Expired')).toBeVisible();
    });
  });
}
