const {
  pressAndConfirmInSheet,
  getButton,
  getHeading,
  getPermitCard,
  getQrCode,
  getText,
  openTab,
} = require('./flows');
const {
  SERVER_URL,
  expect,
  openBrowserSession,
  openSignedInApp,
  signIn,
  submitSignInForm,
  test,
} = require('./support');

test('a deletion request stays confirmed, on another phone too', async ({ page, secondPage, scenario }) => {
  const operator = await scenario.createOperator();
  await openSignedInApp(page, operator);
  await openTab(page, 'Account');

  await pressAndConfirmInSheet(page, 'Request data deletion', 'Request deletion');
  await expect(getText(page, 'Request received')).toBeVisible();

  await openSignedInApp(secondPage, operator);
  await openTab(secondPage, 'Account');
  await expect(getText(secondPage, 'Request received')).toBeVisible();
  await expect(getButton(secondPage, 'Request data deletion')).toBeHidden();
});

test('a second account on the same phone sees nothing of the first', async ({ page, scenario }) => {
  const firstOperator = await scenario.createOperator({ businessName: 'First Haulage' });
  const secondOperator = await scenario.createOperator({ businessName: 'Second Haulage' });
  const permit = await scenario.createPermit({ ownerId: firstOperator.id });
  await signIn(page, firstOperator);
  await expect(getPermitCard(page, permit)).toBeVisible();
  await openTab(page, 'Account');

  await pressAndConfirmInSheet(page, 'Sign out');
  await submitSignInForm(await openBrowserSession(page, getButton(page, 'Sign in')), secondOperator);

  await expect(getHeading(page, 'No permits yet')).toBeVisible();
  await openTab(page, 'Vehicles');
  await expect(getHeading(page, 'No vehicles yet')).toBeVisible();
  await openTab(page, 'Notifications');
  await expect(getHeading(page, 'Nothing yet')).toBeVisible();
  await openTab(page, 'Account');
  await expect(getText(page, 'Second Haulage')).toBeVisible();
  await expect(page.getByText(permit.registration)).toHaveCount(0);
  await expect(page.getByText('First Haulage')).toHaveCount(0);
});

test('saved permits still open after the server has ended the session', async ({ page, request, scenario }) => {
  const operator = await scenario.createOperator();
  const permit = await scenario.createPermit({ ownerId: operator.id });
  await openSignedInApp(page, operator);
  await expect(getPermitCard(page, permit)).toBeVisible();

  await request.delete(`${SERVER_URL}/api/session`, { headers: { Authorization: `Bearer ${operator.token}` } });
  await page.reload();
  await getButton(page, 'Show saved permits').click();
  await getPermitCard(page, permit).click();

  await expect(getQrCode(page)).toBeVisible();
});
