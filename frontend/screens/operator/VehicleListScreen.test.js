import { screen } from '@testing-library/react-native';

import {
  buildVehicle,
  findHeading,
  getButton,
  openTab,
  pressButton,
  renderApp,
  testQueryStates,
  typeText,
} from '../../tests/support';

const truck = buildVehicle({ activePermitCount: 2 });
const minibus = buildVehicle({ registration: 'CA 123-456', vin: 'JTFSS22P900012345', type: 'minibus', seats: 14 });

async function renderVehicleList({ vehicles = [truck, minibus], configure } = {}) {
  const app = await renderApp({ records: { vehicles }, configure });
  await openTab('Vehicles');
  return app;
}

testQueryStates({ routeName: 'GET /vehicles', renderScreen: renderVehicleList, loadedText: truck.registration });

test('an empty list leads to the form', async () => {
  await renderVehicleList({ vehicles: [] });
  await findHeading('No vehicles yet');

  await pressButton('Add a vehicle');

  expect(await findHeading('Add vehicle')).toBeOnTheScreen();
});

test('a vehicle’s row shows how many permits it has', async () => {
  await renderVehicleList();

  expect(await screen.findByRole('button', { name: truck.registration })).toHaveTextContent(/2 permits/);
});

test('search finds a vehicle by a part of its VIN', async () => {
  await renderVehicleList();

  await typeText('Search registration or VIN', 'ss22p');

  expect(screen.getByText(minibus.registration)).toBeOnTheScreen();
  expect(screen.queryByText(truck.registration)).toBeNull();
});

test('adding is disabled offline', async () => {
  const app = await renderVehicleList();
  await screen.findByText(truck.registration);

  await app.setAirplaneMode(true);

  expect(getButton('Add a vehicle')).toBeDisabled();
});
