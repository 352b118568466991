const {
  chooseBorderPost,
  chooseFile,
  pressAndConfirmInSheet,
  fetchFromApi,
  getApplicationRow,
  getButton,
  getHeading,
  getText,
} = require('./flows');
const { expect, openBrowserSession, openSignedInApp, test } = require('./support');

async function openApplication(page, scenario, applicationOptions) {
  const operator = await scenario.createOperator();
  const application = await scenario.createApplication({ ownerId: operator.id, ...applicationOptions });
  await openSignedInApp(page, operator);
  await getApplicationRow(page, application).click();
  return { operator, application };
}

test('an unpaid application can be cancelled', async ({ page, scenario }) => {
  const { application } = await openApplication(page, scenario, { status: 'awaiting_payment' });

  await pressAndConfirmInSheet(page, 'Cancel application');
  await getButton(page, 'Back').click();

  await expect(getApplicationRow(page, application)).toContainText('Cancelled');
  expect(await scenario.getApplication({ applicationId: application.id })).toMatchObject({ status: 'cancelled' });
});

test('a draft can be deleted', async ({ page, scenario }) => {
  const { operator, application } = await openApplication(page, scenario, { status: 'draft' });

  await pressAndConfirmInSheet(page, 'Close', 'Delete draft');

  await expect(getHeading(page, 'No permits yet')).toBeVisible();
  await expect(getApplicationRow(page, application)).toBeHidden();
  expect((await fetchFromApi(operator, '/applications')).results).toEqual([]);
});

test('Apply again on a rejected application starts a pre-filled draft', async ({ page, scenario }) => {
  const { operator, application } = await openApplication(page, scenario, { status: 'rejected' });

  await getButton(page, 'Apply again').click();

  await expect(getHeading(page, /^Step \d of 5$/)).toBeVisible();
  const [{ id: applicationId }] = (await fetchFromApi(operator, '/applications?scope=current')).results;
  const draft = await scenario.getApplication({ applicationId });
  const { permitType, country, vehicleId, entryPost, exitPost } = application;
  expect(draft).toMatchObject({ status: 'draft', permitType, country, vehicleId, entryPost, exitPost });
  expect(draft.documents).toHaveLength(application.documents.length);
});

test('a choice that the server has not saved survives a restart', async ({ page, scenario }) => {
  const { application } = await openApplication(page, scenario, { status: 'draft', draftStep: 3 });
  await chooseBorderPost(page, 'Exit', 'Pioneer Gate');

  await page.reload();
  await getApplicationRow(page, application).click();

  await expect(getButton(page, 'Exit border post: Pioneer Gate')).toBeVisible();
});

test('a file whose content is not a document is refused', async ({ page, scenario }) => {
  const { application } = await openApplication(page, scenario, { status: 'draft', draftStep: 4, hasDocuments: false });
  const file = { name: 'policy.pdf', mimeType: 'application/pdf', buffer: Buffer.from('Plain text') };

  await chooseFile(page, getButton(page, 'File: Insurance'), file);

  await expect(page.getByRole('alert')).toContainText('JPEG, PNG or PDF');
  expect(await scenario.getApplication({ applicationId: application.id })).toMatchObject({ documents: [] });
});

test('an abandoned payment stays pending, then fails and offers Retry', async ({ page, scenario }) => {
  const { application } = await openApplication(page, scenario, { status: 'awaiting_payment' });
  const gatewayPage = await openBrowserSession(page, getButton(page, /^Pay R/));
  await expect(getHeading(gatewayPage, 'Amount due')).toBeVisible();

  await gatewayPage.close();
  await expect(getHeading(page, 'Not confirmed yet')).toBeVisible();
  await scenario.expirePendingPayment({ applicationId: application.id });

  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(getText(page, 'Awaiting payment')).toBeVisible();
});
