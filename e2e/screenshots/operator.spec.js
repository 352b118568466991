const { openTab } = require('../flows');
const { openSignedInApp, test } = require('../support');
const { captureScreen } = require('./capture');
const { pressControl, signInAs } = require('./steps');

const LONG_PROFILE = {
  businessName: 'Greater Limpopo and Mpumalanga Cross-Border Refrigerated Produce Carriers Co-operative Limited',
  legalName: 'Nomvula Precious Mahlangu-van der Westhuizen',
};

test('permits', async ({ page, context }) => {
  await signInAs(page, 'operator');
  await captureScreen(page, 'home', 'Needs your action', { isLong: true });
  await pressControl(page, /^Goods permit, Botswana/);
  await captureScreen(page, 'permit-valid', 'Holder');
  await pressControl(page, /^Language/);
  await captureScreen(page, 'permit-language', 'Português');
  await pressControl(page, 'Português', 'radio');
  await captureScreen(page, 'permit-portuguese', 'Titular');
  await pressControl(page, /Surrender/);
  await captureScreen(page, 'permit-surrender', 'Surrender this permit?');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Close');

  await pressControl(page, /^Past permits/);
  await captureScreen(page, 'past-permits', 'Revoked');
  await pressControl(page, /Revoked/);
  await captureScreen(page, 'permit-revoked', 'Why the permit was revoked');
  await pressControl(page, 'Close');
  await context.setOffline(true);
  await pressControl(page, /Lesotho/);
  await captureScreen(page, 'permit-expired-offline', 'Offline · last updated');
  await pressControl(page, 'Close');
  await pressControl(page, 'Back');
  await captureScreen(page, 'home-offline', 'You are offline');
  await pressControl(page, /Awaiting payment/);
  await captureScreen(page, 'application-offline', 'You are offline');
});

test('applications', async ({ page }) => {
  await signInAs(page, 'operator');
  await pressControl(page, /^See all \d/);
  await captureScreen(page, 'applications', 'Cancelled');
  for (const status of ['Under review', 'Approved', 'Rejected', 'Awaiting payment']) {
    await pressControl(page, new RegExp(status));
    await captureScreen(page, `application-${status.toLowerCase().replace(' ', '-')}`, 'Permit fee');
    await pressControl(page, 'Back');
  }
  await pressControl(page, /Awaiting payment/);
  await pressControl(page, 'Cancel application');
  await captureScreen(page, 'application-cancel', 'Cancel this application?');
  await pressControl(page, 'Keep it');
  await pressControl(page, 'Back');

  await pressControl(page, /Info requested/);
  await captureScreen(page, 'application-info-requested', 'all four corners', { isLong: true });
  await pressControl(page, /^Roadworthy certificate/);
  await page.getByRole('img', { name: 'Roadworthy certificate' }).evaluate((image) => image.decode());
  await captureScreen(page, 'document-photo', 'Roadworthy certificate');
  await pressControl(page, 'Back');
  await pressControl(page, /^Insurance/);
  await captureScreen(page, 'document-pdf', 'Open PDF');
  await pressControl(page, 'Back');
  await pressControl(page, 'Upload');
  await captureScreen(page, 'corrections', 'Update application');
  await pressControl(page, /^Route and start date/);
  await captureScreen(page, 'corrections-route', 'Entry border post');
});

test('vehicles, notifications and account', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('alertPermission', 'denied'));
  await signInAs(page, 'operator');
  await openTab(page, 'Vehicles');
  await captureScreen(page, 'vehicles', 'Applying');
  await pressControl(page, /^LM 21 ZX GP/);
  await captureScreen(page, 'vehicle-edit', 'Edit vehicle');
  await pressControl(page, 'Delete vehicle');
  await pressControl(page, 'Delete vehicle');
  await captureScreen(page, 'vehicle-delete-refused', /cannot be deleted/);
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Back');

  await openTab(page, 'Notifications');
  await captureScreen(page, 'notifications', 'Mark all as read');
  await pressControl(page, 'Notification settings');
  await captureScreen(page, 'notification-settings', 'Days before expiry');
  await pressControl(page, 'Back');

  await openTab(page, 'Account');
  await captureScreen(page, 'account', 'Privacy notice');
  await pressControl(page, 'Contact the agency');
  await captureScreen(page, 'account-contact', 'Send an email');
  await pressControl(page, 'Close');
  await pressControl(page, 'Sign out');
  await captureScreen(page, 'account-sign-out', 'Sign out?');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Edit profile');
  await captureScreen(page, 'profile-edit', 'Changes apply to new applications');
});

test('a fleet of 60', async ({ page }) => {
  await signInAs(page, 'fleet');
  await captureScreen(page, 'fleet-home', 'days left');
  await pressControl(page, 'Search permits');
  await page.getByRole('searchbox').fill('namibia');
  await captureScreen(page, 'fleet-search', 'Namibia');
  await page.getByRole('searchbox').fill('tanzania');
  await captureScreen(page, 'fleet-search-empty', 'No matches');
  await openTab(page, 'Vehicles');
  await captureScreen(page, 'fleet-vehicles', '1 permit');
});

test('long names, renewal and deletion', async ({ page, scenario }) => {
  const operator = await scenario.createOperator(LONG_PROFILE);
  const vehicle = await scenario.createVehicle({ ownerId: operator.id, registration: 'WWWWWWWWW - ZN' });
  await scenario.createPermit({ ownerId: operator.id, vehicleId: vehicle.id, country: 'MZ', daysLeft: 12 });
  await scenario.createPermit({ ownerId: operator.id, country: 'NA', daysLeft: 380 });
  await openSignedInApp(page, operator);
  await captureScreen(page, 'home-long-plate', 'days left');
  await pressControl(page, /^Goods permit, Namibia/);
  await captureScreen(page, 'permit-not-yet-valid', 'Not yet valid');
  await pressControl(page, 'Close');

  await pressControl(page, 'Renew');
  await captureScreen(page, 'renewal-vehicle', /,000 kg/);
  await pressControl(page, 'Continue');
  await captureScreen(page, 'renewal-route', 'A renewal keeps its route');
  await pressControl(page, 'Continue');
  await captureScreen(page, 'renewal-documents', 'May be out of date');
  await page.reload();

  await openTab(page, 'Account');
  await pressControl(page, 'Request data deletion');
  await captureScreen(page, 'account-deletion', 'Request data deletion?');
  await pressControl(page, 'Request deletion');
  await captureScreen(page, 'account-deletion-received', 'Request received');
});
