const {
  addDays,
  chooseBorderPost,
  completeProfile,
  continueToStep,
  createDocumentFile,
  fetchFromApi,
  fillTruckForm,
  formatDate,
  getAgencyToday,
  getApplicationRow,
  getButton,
  getHeading,
  getText,
  openTab,
  startGoodsApplication,
  uploadDocument,
} = require('./flows');
const { expect, openSignedInApp, payAtGateway, signIn, test } = require('./support');

async function openDraftAtReviewStep(page, scenario) {
  const operator = await scenario.createOperator();
  const draft = await scenario.createApplication({ ownerId: operator.id, status: 'draft' });
  await openSignedInApp(page, operator);
  await getApplicationRow(page, draft).click();
  await expect(getHeading(page, 'Step 5 of 5')).toBeVisible();
  return draft;
}

test('1. New account is empty and guided', async ({ page, scenario }) => {
  await signIn(page, await scenario.createOperator({ hasProfile: false }));

  await completeProfile(page);

  await expect(getHeading(page, 'No permits yet')).toBeVisible();
  await expect(getButton(page, 'New application')).toBeInViewport();
});

test('2. VIN validation', async ({ page, scenario }) => {
  const operator = await scenario.createOperator();
  await openSignedInApp(page, operator);
  await openTab(page, 'Vehicles');
  await getButton(page, 'Add a vehicle').click();

  await fillTruckForm(page, { registration: 'LM 21 ZX GP', vin: '9BSR6X400M312345' });
  await getButton(page, 'Save vehicle').click();

  await expect(page.getByRole('alert')).toHaveText('A VIN has 17 characters. This one has 16.');
  await expect(getHeading(page, 'Add vehicle')).toBeVisible();
  expect((await fetchFromApi(operator, '/vehicles')).results).toEqual([]);
});

test('3. Draft resumes', async ({ browser, page, scenario }) => {
  const operator = await scenario.createOperator();
  const vehicle = await scenario.createVehicle({ ownerId: operator.id });
  const startDate = addDays(getAgencyToday(), 10);
  const file = await createDocumentFile(browser, 'png');
  await openSignedInApp(page, operator);
  await startGoodsApplication(page, 'Botswana');
  await page.getByRole('radio', { name: vehicle.registration }).click();
  await continueToStep(page, 3);
  await chooseBorderPost(page, 'Entry', 'Tlokweng');
  await chooseBorderPost(page, 'Exit', 'Pioneer Gate');
  await page.getByRole('button', { name: 'Start date' }).click();
  await page.getByLabel('Choose a date').fill(startDate);
  await continueToStep(page, 4);
  for (const kindName of ['Vehicle registration', 'Roadworthy certificate', 'ID copy', 'Insurance']) {
    await uploadDocument(page, { kindName, source: 'Gallery', file });
  }
  await expect(getText(page, '1 file')).toHaveCount(4);

  await page.reload();
  await getApplicationRow(page, vehicle).click();

  await expect(getHeading(page, 'Step 4 of 5')).toBeVisible();
  await expect(getText(page, '1 file')).toHaveCount(4);
  await continueToStep(page, 5);
  await expect(getText(page, 'Goods permit')).toBeVisible();
  await expect(getText(page, 'Botswana')).toBeVisible();
  await expect(getText(page, vehicle.registration)).toBeVisible();
  await expect(getText(page, 'Tlokweng in, Pioneer Gate out')).toBeVisible();
  await expect(getText(page, `From ${formatDate(startDate)}`)).toBeVisible();
});

test('4. Payment moves the application to review', async ({ page, scenario }) => {
  const draft = await openDraftAtReviewStep(page, scenario);

  await payAtGateway(page, getButton(page, 'Submit and pay'));

  await expect(getHeading(page, 'Payment received')).toBeVisible();
  await expect(getText(page, 'Under review')).toBeVisible();
  expect(await scenario.getApplication({ applicationId: draft.id })).toMatchObject({
    status: 'under_review',
    payments: [{ status: 'paid', amountCents: 150_000 }],
  });
});

test('5. Failed payment can be retried', async ({ page, scenario }) => {
  const draft = await openDraftAtReviewStep(page, scenario);

  await payAtGateway(page, getButton(page, 'Submit and pay'), 'Decline');

  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(getText(page, 'Awaiting payment')).toBeVisible();
  expect(await scenario.getApplication({ applicationId: draft.id })).toMatchObject({
    status: 'awaiting_payment',
    payments: [{ status: 'failed' }],
  });

  await payAtGateway(page, getButton(page, 'Retry'));

  await expect(getText(page, 'Under review')).toBeVisible();
});

test('11. Duplicate is blocked', async ({ page, scenario }) => {
  const operator = await scenario.createOperator();
  const draft = await scenario.createApplication({ ownerId: operator.id, status: 'draft' });
  await scenario.createApplication({ ownerId: operator.id, status: 'under_review', vehicleId: draft.vehicleId });
  await openSignedInApp(page, operator);
  await getApplicationRow(page, draft).filter({ hasText: 'Draft' }).click();

  await getButton(page, 'Submit and pay').click();

  await expect(page.getByRole('alert')).toContainText('This vehicle already has a permit or open application');
  expect(await scenario.getApplication({ applicationId: draft.id })).toMatchObject({ status: 'draft', payments: [] });
});
