const { chooseFile, openTab } = require('../flows');
const { openBrowserSession, openSignedInApp, payAtGateway, test } = require('../support');
const { capturePage, captureScreen } = require('./capture');
const { fillFields, getControl, pressControl } = require('./steps');

test('sign-in', async ({ page, context }) => {
  await page.goto('/');
  await captureScreen(page, 'sign-in', 'New here?');
  await context.setOffline(true);
  await captureScreen(page, 'sign-in-offline', 'Connect to sign in');
});

test('profile setup and empty tabs', async ({ page, scenario }) => {
  await openSignedInApp(page, await scenario.createOperator({ hasProfile: false }));
  await captureScreen(page, 'profile-setup', 'Tell us who you are');
  await pressControl(page, /^Country code/);
  await captureScreen(page, 'profile-country-code', 'Botswana (+267)');
  await pressControl(page, /South Africa/, 'radio');
  await fillFields(page, {
    'Legal name': 'Thandi Mokoena',
    'ID or passport number': '800101999908',
    Phone: '071 123 4567',
    'Business name': 'Karoo Freight (Pty) Ltd',
    'Registration number': '2015/999901/07',
  });
  await pressControl(page, 'Save and continue');
  await captureScreen(page, 'profile-refused', /13 digits/);
  await fillFields(page, { 'ID or passport number': '8001019999085' });
  await pressControl(page, 'Save and continue');
  await captureScreen(page, 'home-empty', 'Have these ready');
  await openTab(page, 'Vehicles');
  await captureScreen(page, 'vehicles-empty', 'No vehicles yet');
  await openTab(page, 'Notifications');
  await captureScreen(page, 'notifications-empty', 'Nothing yet');
});

test('vehicle form and scanner', async ({ page, scenario }) => {
  await openSignedInApp(page, await scenario.createOperator());
  await openTab(page, 'Vehicles');
  await pressControl(page, 'Add a vehicle');
  await pressControl(page, /^Scan the licence disc/);
  await captureScreen(page, 'scanner', 'Fit the barcode');
  await fillFields(page, { 'Barcode text': '6001234567890' });
  await pressControl(page, 'Scan text');
  await captureScreen(page, 'scanner-wrong-barcode', 'not from a licence disc');
  await pressControl(page, 'Refuse camera');
  await captureScreen(page, 'scanner-refused', 'The camera is off');
  await pressControl(page, 'Type it instead');
  await fillFields(page, {
    Registration: 'ND 553 019',
    VIN: 'YV2RT40A8KB12345',
    GVM: '33,000',
    Seats: '2',
    Make: 'Vo',
  });
  await pressControl(page, 'Truck', 'radio');
  await captureScreen(page, 'vehicle-form-error', 'This one has 16');
  await pressControl(page, 'Back');
  await captureScreen(page, 'vehicle-form-discard', 'Leave without saving?');
});

test('wizard steps 1 to 3', async ({ page, scenario }) => {
  const { id: ownerId, ...operator } = await scenario.createOperator();
  await scenario.createPermit({ ownerId, country: 'ZW' });
  await scenario.createVehicle({ ownerId, type: 'minibus' });
  await scenario.createVehicle({ ownerId, registration: 'ND 553 019', make: 'Volvo' });
  await scenario.createVehicle({ ownerId, registration: 'LM 21 ZX GP', make: 'Scania' });
  await openSignedInApp(page, { id: ownerId, ...operator });

  await pressControl(page, 'New application');
  await pressControl(page, /Goods/, 'radio');
  await pressControl(page, 'Continue');
  await captureScreen(page, 'wizard-1-incomplete', 'Choose the destination country.');
  await pressControl(page, 'Zimbabwe', 'radio');
  await captureScreen(page, 'wizard-1', 'What will you carry?');
  await pressControl(page, 'Continue');
  await pressControl(page, /LM 21 ZX GP/, 'radio');
  await captureScreen(page, 'wizard-2', 'Not available for this permit');
  await pressControl(page, 'Continue');
  await pressControl(page, /^Entry border post/);
  await captureScreen(page, 'wizard-3-posts', 'Plumtree');
  await pressControl(page, /Beitbridge/, 'radio');
  await captureScreen(page, 'wizard-3', 'Where will you cross?');
  await pressControl(page, 'Continue');
  await captureScreen(page, 'wizard-4-reuse', 'You have sent these before');
  await pressControl(page, 'Close');
  await captureScreen(page, 'wizard-leave', 'Finish this later?');
});

test('wizard step 4', async ({ page, secondPage, scenario }) => {
  const operator = await scenario.createOperator();
  await scenario.createApplication({ ownerId: operator.id, status: 'draft', draftStep: 4, hasDocuments: false });
  await secondPage.setContent('<body style="background:#F4F1E6;padding:40px"><h1>Certificate of registration</h1>');
  const photo = { name: 'page.png', mimeType: 'image/png', buffer: await secondPage.screenshot() };
  await openSignedInApp(page, operator);
  await pressControl(page, /Draft/);
  await pressControl(page, 'Continue');
  await captureScreen(page, 'wizard-4-incomplete', 'Still needed');

  await pressControl(page, 'Camera: Vehicle registration');
  await captureScreen(page, 'camera-tips', 'Find good light');
  await chooseFile(page, getControl(page, 'Open camera'), photo);
  await captureScreen(page, 'camera-preview', 'Can you read every line?');
  await pressControl(page, 'Use this photo');
  await pressControl(page, /1 file/);
  await chooseFile(page, getControl(page, 'File: ID copy'), { ...photo, buffer: Buffer.from('not an image') });
  await page.getByRole('alert').filter({ hasText: /JPEG/ }).waitFor();
  await page.route('**/api/documents/*/confirm', () => {});
  await chooseFile(page, getControl(page, 'Gallery: Roadworthy certificate'), photo);
  await captureScreen(page, 'wizard-4-uploads', 'Uploading');
});

test('wizard step 5 and payment', async ({ page, scenario }) => {
  const operator = await scenario.createOperator();
  await scenario.createApplication({ ownerId: operator.id, status: 'draft', country: 'ZW' });
  await openSignedInApp(page, operator);
  await pressControl(page, /Draft/);
  await captureScreen(page, 'wizard-5', 'Check and pay');

  const gatewayPage = await openBrowserSession(page, getControl(page, 'Submit and pay'));
  await captureScreen(page, 'payment-waiting', 'Waiting for payment');
  await capturePage(gatewayPage, 'page-test-gateway');
  await gatewayPage.close();
  await captureScreen(page, 'payment-pending', 'Not confirmed yet');
  await payAtGateway(page, getControl(page, 'Back to the payment page'), 'Decline');
  await captureScreen(page, 'payment-failed', 'did not go through. Your application is saved');
  await payAtGateway(page, getControl(page, 'Retry'));
  await captureScreen(page, 'payment-paid', 'A receipt is on its way');
  await pressControl(page, 'Done');
  await captureScreen(page, 'home-waiting', 'No permits yet');
});
