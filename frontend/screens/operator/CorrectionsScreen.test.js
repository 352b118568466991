import { screen } from '@testing-library/react-native';

import {
  buildApplication,
  buildVehicle,
  findHeading,
  pressButton,
  renderOpenApplication,
  typeText,
} from '../../tests/support';

async function renderCorrections(overrides) {
  const vehicle = buildVehicle();
  const application = buildApplication({
    status: 'info_requested',
    infoRequest: 'Send the policy.',
    vehicleId: vehicle.id,
    ...overrides,
  });
  const app = await renderOpenApplication(application, { records: { vehicles: [vehicle] } });
  await pressButton('Upload');
  await findHeading('Update application');
  return app;
}

test('an upload and Resubmit return to the application, under review', async () => {
  await renderCorrections();
  await pressButton('File: Insurance');
  await screen.findByText('2 files');

  await pressButton('Resubmit');

  expect(await findHeading('Application')).toBeOnTheScreen();
  expect(screen.getByText('Under review')).toBeOnTheScreen();
});

test('Resubmit on the application waits for an upload that is still running', async () => {
  const { api, services } = await renderCorrections();
  services.uploader.uploadFile.mockReturnValue(new Promise(() => {}));
  await pressButton('File: Insurance');
  await screen.findByText(/^Uploading/);

  await pressButton('Back');
  await pressButton('Resubmit');

  expect(await screen.findByText('Wait for the uploads to finish.')).toBeOnTheScreen();
  expect(api.getRequests('POST /applications/:id/resubmit')).toEqual([]);
});

test('a refused resubmission shows the server’s message', async () => {
  const { api } = await renderCorrections();
  api.refuseRequests('POST /applications/:id/resubmit', { fieldErrors: { vehicleId: ['The GVM is too low.'] } });

  await pressButton('Resubmit');

  expect(await screen.findByText('The GVM is too low.')).toBeOnTheScreen();
});

test('the vehicle can be corrected', async () => {
  const { api } = await renderCorrections();

  await pressButton('Vehicle details');
  await typeText('Make', 'Iveco');
  await pressButton('Save vehicle');

  expect(await findHeading('Update application')).toBeOnTheScreen();
  expect(api.records.vehicles[0].make).toBe('Iveco');
});

test('a renewal’s route cannot be corrected', async () => {
  await renderCorrections({ kind: 'renewal' });

  expect(screen.queryByRole('button', { name: 'Route and start date' })).toBeNull();
});
