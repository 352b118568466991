import { screen } from '@testing-library/react-native';

import {
  buildDraft,
  buildVehicle,
  fillFields,
  findHeading,
  pressButton,
  renderOpenApplication,
  selectOption,
  testQueryStates,
  typeText,
} from '../../../tests/support';

const truck = buildVehicle();

function renderVehicleStep({ vehicles = [truck], draftFields, configure } = {}) {
  const draft = buildDraft({ draftStep: 2, vehicleId: null, vehicle: null, registration: null, ...draftFields });
  return renderOpenApplication(draft, { records: { vehicles: [...vehicles] }, configure });
}

testQueryStates({ routeName: 'GET /vehicles', renderScreen: renderVehicleStep, loadedText: truck.registration });

test('Continue saves the vehicle and opens the route step', async () => {
  const { api } = await renderVehicleStep();

  await selectOption(truck.registration);
  await pressButton('Continue');

  expect(await findHeading('Where will you cross?')).toBeOnTheScreen();
  expect(api.records.applications[0].vehicleId).toBe(truck.id);
});

test('Continue asks for a vehicle', async () => {
  await renderVehicleStep();

  await pressButton('Continue');

  expect(await screen.findByText('Choose a vehicle.')).toBeOnTheScreen();
});

test('an unavailable vehicle shows the reason and cannot be chosen', async () => {
  await renderVehicleStep({ vehicles: [buildVehicle({ unavailableReason: 'Needs a GVM above 3,500 kg' })] });

  expect(await screen.findByRole('radio', { name: 'Needs a GVM above 3,500 kg' })).toBeDisabled();
});

test('a fleet can search its vehicles', async () => {
  const vehicles = ['CA 100', 'CA 200', 'CA 300', 'CA 400'].map((registration) => buildVehicle({ registration }));
  await renderVehicleStep({ vehicles });

  await typeText('Search registration or VIN', 'ca3');

  expect(screen.getByRole('radio')).toHaveTextContent(/CA 300/);
});

test('a vehicle that is added to an empty list becomes the choice', async () => {
  await renderVehicleStep({ vehicles: [] });
  await findHeading('No vehicles yet');

  await pressButton('Add a vehicle');
  await fillFields({ Registration: 'CA 500', VIN: 'WMA06XZZ8KM800123', Make: 'MAN', GVM: '26000', Seats: '2' });
  await selectOption('Truck');
  await pressButton('Save vehicle');

  expect(await screen.findByRole('radio', { name: 'CA 500', checked: true })).toBeOnTheScreen();
});

test('choosing another vehicle warns that the documents are removed', async () => {
  const vehicles = [truck, buildVehicle({ registration: 'CA 100' })];
  await renderVehicleStep({ vehicles, draftFields: { vehicleId: truck.id } });

  await selectOption('CA 100');

  expect(screen.getByText(/Changing the vehicle removes/)).toBeOnTheScreen();
});

test('a refusal shows the server’s message and keeps the choice', async () => {
  const { api } = await renderVehicleStep();
  api.refuseRequests('PATCH /applications/:id', { fieldErrors: { vehicleId: ['This vehicle was deleted.'] } });

  await selectOption(truck.registration);
  await pressButton('Continue');

  expect(await screen.findByText('This vehicle was deleted.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: truck.registration })).toBeChecked();
});
