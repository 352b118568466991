const {
  addDays,
  continueToStep,
  formatDate,
  getAlert,
  getButton,
  getHeading,
  getPermitCard,
  getText,
  listNotificationTypes,
  openConnectedApp,
  openReview,
  restartWithoutServer,
  revokePermit,
  scanQrCode,
} = require('./flows');
const { expect, openSignedInApp, test, waitForEmail } = require('./support');

test('9. Permit displays offline', async ({ page, scenario }) => {
  const operator = await scenario.createOperator();
  const permit = await scenario.createPermit({ ownerId: operator.id });
  await openSignedInApp(page, operator);
  await expect(getPermitCard(page, permit)).toBeVisible();

  await restartWithoutServer(page);
  await getPermitCard(page, permit).click();

  await expect(getHeading(page, 'Valid')).toBeVisible();
  await expect(getText(page, permit.number)).toBeVisible();
  await expect(getText(page, /^Offline · last updated today, \d\d:\d\d$/)).toBeVisible();
  expect(await scanQrCode(page)).toBe(permit.publicCheckUrl);
});

test('10. Expiry reminder and renewal', async ({ page, scenario }) => {
  const operator = await scenario.createOperator();
  const permit = await scenario.createPermit({ ownerId: operator.id, daysLeft: 30 });
  const socketEvents = await openConnectedApp(page, operator);

  await scenario.runNightlyJob();
  await getAlert(page, 'Permit expires in 30 days').click();

  expect(listNotificationTypes(socketEvents)).toEqual(['expiring']);
  await waitForEmail(scenario, operator.email, /Permit expires in 30 days/);

  await expect(getHeading(page, 'Valid')).toBeVisible();
  await getButton(page, 'Renew').click();

  await expect(getText(page, 'Goods permit renewal for Botswana')).toBeVisible();
  await expect(page.getByRole('radio', { name: permit.registration })).toBeChecked();
  await continueToStep(page, 3);
  await continueToStep(page, 4);
  await expect(getText(page, /^Uploaded \d/)).toHaveCount(4);
  await continueToStep(page, 5);
  await expect(getText(page, `${permit.entryPostName} in and out`)).toBeVisible();
  await expect(getText(page, `From ${formatDate(addDays(permit.validTo, 1))}`)).toBeVisible();
});

test('12. Public check', async ({ browser, page, secondPage: reviewerPage, scenario }) => {
  const reason = 'The insurance has lapsed.';
  const operator = await scenario.createOperator();
  const permit = await scenario.createPermit({ ownerId: operator.id });
  const socketEvents = await openConnectedApp(page, operator);
  await getPermitCard(page, permit).click();
  const officialPage = await browser.newPage();

  const scannedUrl = await scanQrCode(page);
  await officialPage.goto(scannedUrl);

  await expect(officialPage.getByRole('heading', { level: 1 })).toHaveText('Valid');
  await expect(getText(officialPage, operator.businessName)).toBeVisible();
  await expect(getText(officialPage, permit.registration)).toBeVisible();

  await openReview(reviewerPage, await scenario.createReviewer(), permit);
  await revokePermit(reviewerPage, reason);
  await expect(getAlert(page, 'Permit revoked')).toBeVisible();
  await officialPage.reload();

  expect(listNotificationTypes(socketEvents)).toContain('revoked');
  await expect(officialPage.getByRole('heading', { level: 1 })).toHaveText('Revoked');
  await expect(officialPage.getByText(reason)).toHaveCount(0);
  await officialPage.close();
});
