const { randomInt } = require('node:crypto');

const {
  approveApplication,
  chooseBorderPost,
  completeProfile,
  continueToStep,
  createDocumentFile,
  fillTruckForm,
  getButton,
  getHeading,
  getPermitCard,
  getText,
  openReview,
  scanQrCode,
  startGoodsApplication,
  uploadDocument,
} = require('./flows');
const { expect, payAtGateway, signIn, test, waitForEmail } = require('./support');

// The registration is unique, because the reviewer finds the application by searching for it.
const VEHICLE = { registration: `T ${randomInt(100_000, 1_000_000)} GP`, vin: 'AZZTEST0000000101' };
const UPLOADS = [
  { kindName: 'Vehicle registration', source: 'Camera', fileType: 'jpeg' },
  { kindName: 'Roadworthy certificate', source: 'Gallery', fileType: 'png' },
  { kindName: 'ID copy', source: 'Gallery', fileType: 'jpeg' },
  { kindName: 'Insurance', source: 'File', fileType: 'pdf' },
];

test('a new operator gets a permit that the public check shows as Valid', async ({
  browser,
  page,
  secondPage,
  scenario,
}) => {
  test.slow();
  const operator = await scenario.createOperator({ hasProfile: false });

  await test.step('the operator signs in and completes the profile', async () => {
    await signIn(page, operator);
    await completeProfile(page, { businessName: 'Dlamini Freight' });
  });

  await test.step('the operator adds a vehicle and a route', async () => {
    await startGoodsApplication(page, 'Mozambique');
    await getButton(page, 'Add a vehicle').click();
    await fillTruckForm(page, VEHICLE);
    await getButton(page, 'Save vehicle').click();
    await expect(page.getByRole('radio', { name: VEHICLE.registration })).toBeChecked();
    await continueToStep(page, 3);
    await chooseBorderPost(page, 'Entry', 'Ressano Garcia');
    await continueToStep(page, 4);
  });

  await test.step('the operator uploads JPEG, PNG and PDF files', async () => {
    for (const { kindName, source, fileType } of UPLOADS) {
      await uploadDocument(page, { kindName, source, file: await createDocumentFile(browser, fileType) });
      await expect(page.getByRole('button', { name: `${kindName} 1 file` })).toBeVisible();
    }
    await continueToStep(page, 5);
  });

  await test.step('the operator pays and gets a receipt', async () => {
    await expect(getText(page, 'R 1,500.00')).toBeVisible();
    await payAtGateway(page, getButton(page, 'Submit and pay'));
    await getButton(page, 'Done').click();
    await waitForEmail(scenario, operator.email, /Payment received/);
  });

  await test.step('the reviewer looks at a photo and approves', async () => {
    await openReview(secondPage, await scenario.createReviewer(), VEHICLE);
    await expect(getText(secondPage, VEHICLE.vin)).toBeVisible();
    await secondPage.getByRole('button', { name: 'Vehicle registration' }).click();
    const photo = secondPage.getByRole('img', { name: 'Vehicle registration' });
    await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
    await getButton(secondPage, 'Back').click();
    await approveApplication(secondPage);
  });

  await test.step('an official scans the permit', async () => {
    await getPermitCard(page, VEHICLE).click();
    await expect(getText(page, 'Ressano Garcia in and out')).toBeVisible();
    await secondPage.goto(await scanQrCode(page));
    await expect(getHeading(secondPage, 'Valid')).toBeVisible();
    await expect(getText(secondPage, 'Dlamini Freight')).toBeVisible();
    await expect(getText(secondPage, VEHICLE.registration)).toBeVisible();
  });
});
