import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildVehicle,
  createAndroidBackButton,
  fillFields,
  findHeading,
  getButton,
  openTab,
  pressButton,
  pressSheetButton,
  renderApp,
  selectOption,
  SERVER_ERROR,
  typeText,
} from '../../tests/support';
import { buildLicenceDiscPayload } from '../../tests/support/licenceDiscs';

const VALID_INPUT = {
  Registration: 'CA 123-456',
  VIN: 'wma06xzz8 km800123',
  Make: 'MAN',
  GVM: '26 000 kg',
  Seats: '2',
};

async function renderNewVehicleForm() {
  const app = await renderApp();
  await openTab('Vehicles');
  await pressButton('Add a vehicle');
  return app;
}

async function renderEditForm() {
  const app = await renderApp({ records: { vehicles: [buildVehicle()] } });
  await openTab('Vehicles');
  await pressButton('LM 21 ZX GP');
  return app;
}

async function saveVehicle(textByLabel) {
  await fillFields({ ...VALID_INPUT, ...textByLabel });
  await selectOption('Truck');
  await pressButton('Save vehicle');
}

describe('adding', () => {
  test('sends the normalized VIN and integers, and returns to the list', async () => {
    const { api } = await renderNewVehicleForm();

    await saveVehicle();

    expect(await screen.findByRole('button', { name: 'CA 123-456' })).toBeOnTheScreen();
    expect(api.records.vehicles).toMatchObject([{ vin: 'WMA06XZZ8KM800123', type: 'truck', gvmKg: 26_000, seats: 2 }]);
  });

  test('an empty form names each missing field', async () => {
    await renderNewVehicleForm();

    await pressButton('Save vehicle');

    expect(await screen.findAllByRole('alert')).toHaveLength(6);
  });

  test('a 16-character VIN shows an inline error and sends nothing', async () => {
    const { api } = await renderNewVehicleForm();

    await saveVehicle({ VIN: 'WMA06XZZ8KM80012' });

    expect(await screen.findByRole('alert')).toHaveTextContent('A VIN has 17 characters. This one has 16.');
    expect(api.getRequests('POST /vehicles')).toEqual([]);
  });

  test('a field is validated when it loses focus', async () => {
    await renderNewVehicleForm();
    await typeText('GVM', '26t');

    fireEvent(screen.getByLabelText('GVM'), 'blur');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter whole kilograms, like 26000.');
  });

  test('a suggested make fills the field', async () => {
    await renderNewVehicleForm();
    await typeText('Make', 'sca');

    await selectOption('Scania');

    expect(await screen.findByDisplayValue('Scania')).toBeOnTheScreen();
  });

  test('a refused field shows the server’s message and keeps its text', async () => {
    const { api } = await renderNewVehicleForm();
    api.refuseRequests('POST /vehicles', { fieldErrors: { registration: ['You already have this registration.'] } });

    await saveVehicle();

    expect(await screen.findByRole('alert')).toHaveTextContent('You already have this registration.');
    expect(screen.getByLabelText('Registration')).toHaveDisplayValue('CA 123-456');
  });

  test('Retry saves after a server error', async () => {
    const { api } = await renderNewVehicleForm();
    const stopRefusing = api.refuseRequests('POST /vehicles', SERVER_ERROR);
    await saveVehicle();
    await screen.findByText(SERVER_ERROR.message);

    stopRefusing();
    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'CA 123-456' })).toBeOnTheScreen();
  });

  test('saving is disabled offline', async () => {
    const app = await renderNewVehicleForm();

    await app.setAirplaneMode(true);

    expect(getButton('Save vehicle')).toBeDisabled();
  });
});

describe('editing', () => {
  test('the list shows the saved change', async () => {
    await renderEditForm();

    await typeText('GVM', '18000');
    await pressButton('Save vehicle');

    expect(await screen.findByText('Volvo · 18,000 kg')).toBeOnTheScreen();
  });

  test('a deleted vehicle leaves the list', async () => {
    await renderEditForm();

    await pressButton('Delete vehicle');
    await pressSheetButton('Delete LM 21 ZX GP?', 'Delete vehicle');

    expect(await findHeading('No vehicles yet')).toBeOnTheScreen();
  });

  test('a refused deletion shows the server’s reason', async () => {
    const { api } = await renderEditForm();
    api.refuseRequests('DELETE /vehicles/:id', { status: 409, message: 'This vehicle has an active permit.' });

    await pressButton('Delete vehicle');
    await pressSheetButton('Delete LM 21 ZX GP?', 'Delete vehicle');

    expect(await screen.findByText('This vehicle has an active permit.')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('an unchanged form closes without a question', async () => {
    await renderEditForm();

    await pressButton('Back');

    expect(await findHeading('Vehicles')).toBeOnTheScreen();
  });

  test('Android’s back button asks before discarding a change', async () => {
    const pressAndroidBack = createAndroidBackButton();
    await renderEditForm();
    await typeText('Make', 'Iveco');

    await pressAndroidBack();

    expect(await findHeading('Leave without saving?')).toBeOnTheScreen();
  });

  test('"Keep editing" keeps the change', async () => {
    await renderEditForm();
    await typeText('Make', 'Iveco');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Make')).toHaveDisplayValue('Iveco');
  });

  test('"Discard" returns to the unchanged list', async () => {
    await renderEditForm();
    await typeText('Make', 'Iveco');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByText('Volvo · 26,000 kg')).toBeOnTheScreen();
  });
});

describe('the licence disc scanner', () => {
  async function renderScanner() {
    await renderNewVehicleForm();
    await pressButton('Scan the licence disc');
    return screen.findByTestId('barcode-scanner');
  }

  test('fills in the registration, VIN, make and type', async () => {
    const scanner = await renderScanner();

    fireEvent(scanner, 'scan', buildLicenceDiscPayload({ plate: 'ND12345', make: 'DAF', vin: 'XLRTE47MS0E812345' }));

    expect(await screen.findByLabelText('Registration')).toHaveDisplayValue('ND12345');
    expect(screen.getByLabelText('VIN')).toHaveDisplayValue('XLRTE47MS0E812345');
    expect(screen.getByLabelText('Make')).toHaveDisplayValue('DAF');
    expect(screen.getByRole('radio', { name: 'Truck' })).toBeChecked();
  });

  test('stays open after a truncated scan', async () => {
    const scanner = await renderScanner();

    fireEvent(scanner, 'scan', buildLicenceDiscPayload().slice(0, 80));

    expect(await screen.findByText(/Only part of the barcode was read/)).toBeOnTheScreen();
    expect(scanner).toBeOnTheScreen();
  });

  test('turns the torch on', async () => {
    const scanner = await renderScanner();

    await pressButton('Turn the torch on');

    expect(scanner).toHaveProp('isTorchOn', true);
  });

  test('offers typing when the camera is refused', async () => {
    fireEvent(await renderScanner(), 'permissionDenied');
    await findHeading('The camera is off');

    await pressButton('Type it instead');

    expect(screen.queryByText('The camera is off')).toBeNull();
  });
});
