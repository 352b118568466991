const { openTab } = require('../flows');
const { openSignedInApp, test } = require('../support');
const { captureScreen } = require('./capture');
const { pressControl, signInAs } = require('./steps');

test('queue and review', async ({ page }) => {
  await signInAs(page, 'reviewer');
  await captureScreen(page, 'queue', 'Maluti Coaches');
  await pressControl(page, /^Beitbridge Express/);
  await captureScreen(page, 'review-resubmitted', 'I have uploaded the whole page', { isLong: true });
  await pressControl(page, 'Approve');
  await captureScreen(page, 'review-approve', 'Approve this application?');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Request info');
  await captureScreen(page, 'review-request-info', 'What do you need?');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Reject');
  await pressControl(page, 'Reject');
  await captureScreen(page, 'review-reject', 'Enter a reason');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Back');

  await page.getByRole('searchbox').fill('Mokoena Haulage Nowhere');
  await captureScreen(page, 'queue-no-matches', 'No matches');
  await openTab(page, 'Notifications');
  await captureScreen(page, 'reviewer-notifications', 'Mark all as read');
  await openTab(page, 'Account');
  await captureScreen(page, 'reviewer-account', 'Agency reviewer');
});

test('a VIN conflict, then approval and revocation', async ({ page, scenario }) => {
  const seller = await scenario.createOperator({ businessName: 'Limpopo Haulage' });
  const buyer = await scenario.createOperator({ businessName: 'Komati Carriers' });
  const soldVehicle = await scenario.createVehicle({ ownerId: seller.id });
  await scenario.createPermit({ ownerId: seller.id, vehicleId: soldVehicle.id });
  const boughtVehicle = await scenario.createVehicle({ ownerId: buyer.id, vin: soldVehicle.vin });
  await scenario.createApplication({ ownerId: buyer.id, vehicleId: boughtVehicle.id, status: 'under_review' });
  await openSignedInApp(page, await scenario.createReviewer());

  await page.getByRole('searchbox').fill('Komati');
  await pressControl(page, /^Komati Carriers/);
  await captureScreen(page, 'review-vin-conflict', 'Another operator uses this VIN');
  await pressControl(page, 'Approve');
  await pressControl(page, 'Approve and issue permit');
  await captureScreen(page, 'review-approved', 'Next application');
  await pressControl(page, 'Revoke permit');
  await captureScreen(page, 'review-revoke', 'Revoke this permit');
});
