const { pressAndConfirmInSheet, fetchFromApi, getButton, getField, getHeading, getSheet, openTab } = require('./flows');
const { expect, openSignedInApp, test } = require('./support');

// The third field is the payload's length, and the eighth is the register number, which is not the plate.
const LICENCE_DISC_TEXT =
  '%MVL1CC00%0153%9999Z000%1%999900000042%LM21ZXGP%ZZZ042W%Truck tractor / Voorspanmotor%VOLVO%FH44%White / Wit%AZZTEST0000000042%TESTENGINE0042%2030-08-31%';

async function openVehicles(page, operator) {
  await openSignedInApp(page, operator);
  await openTab(page, 'Vehicles');
}

async function scanLicenceDisc(page, barcodeText) {
  await getButton(page, 'Add a vehicle').click();
  await page.getByRole('button', { name: 'Scan the licence disc' }).click();
  await getField(page, 'Barcode text').fill(barcodeText);
  await getButton(page, 'Scan text').click();
}

test('a scanned licence disc fills in the vehicle', async ({ page, scenario }) => {
  const operator = await scenario.createOperator();
  await openVehicles(page, operator);

  await scanLicenceDisc(page, LICENCE_DISC_TEXT);
  await expect(getSheet(page)).toBeHidden();
  await getField(page, 'GVM').fill('33 000');
  await getField(page, 'Seats').fill('2');
  await getButton(page, 'Save vehicle').click();

  await expect(page.getByRole('button', { name: 'LM21ZXGP' })).toBeVisible();
  expect((await fetchFromApi(operator, '/vehicles')).results).toMatchObject([
    { registration: 'LM21ZXGP', vin: 'AZZTEST0000000042', make: 'VOLVO', type: 'truck', gvmKg: 33_000 },
  ]);
});

test('a truncated licence disc scan is refused', async ({ page, scenario }) => {
  await openVehicles(page, await scenario.createOperator());

  await scanLicenceDisc(page, LICENCE_DISC_TEXT.slice(0, -20));

  await expect(page.getByRole('alert')).toContainText('Only part of the barcode was read.');
});

test('an unused vehicle can be deleted', async ({ page, scenario }) => {
  const operator = await scenario.createOperator();
  const vehicle = await scenario.createVehicle({ ownerId: operator.id });
  await openVehicles(page, operator);
  await page.getByRole('button', { name: vehicle.registration }).click();

  await pressAndConfirmInSheet(page, 'Delete vehicle');

  await expect(getHeading(page, 'No vehicles yet')).toBeVisible();
});

test('a vehicle on an active permit cannot be deleted', async ({ page, scenario }) => {
  const operator = await scenario.createOperator();
  const permit = await scenario.createPermit({ ownerId: operator.id });
  await openVehicles(page, operator);
  await page.getByRole('button', { name: new RegExp(`^${permit.registration}`) }).click();

  await getButton(page, 'Delete vehicle').click();
  await getButton(getSheet(page), 'Delete vehicle').click();

  await expect(getSheet(page).getByRole('alert')).toContainText('active permit');
  expect((await fetchFromApi(operator, '/vehicles')).results).toHaveLength(1);
});
