import { act, renderHook, waitFor } from '@testing-library/react-native';

import { buildVehicleDetails } from '../../dev/fakeApi/records';
import { ServicesProvider } from '../context/ServicesContext';
import { createRunningPhone } from '../tests/support/testPhone';
import { useSaveVehicleMutation } from './useVehicles';

let phone;
let hook;

async function saveVehicle(fields = buildVehicleDetails()) {
  await act(() => hook.result.current.mutateAsync(fields).catch(() => {}));
  await waitFor(() => expect(hook.result.current.isPending).toBe(false));
}

beforeEach(async () => {
  phone = await createRunningPhone();
  hook = renderHook(() => useSaveVehicleMutation(), {
    wrapper: ({ children }) => <ServicesProvider services={phone.services}>{children}</ServicesProvider>,
  });
});

test('a double tap sends one request', async () => {
  act(() => {
    hook.result.current.mutate(buildVehicleDetails());
    hook.result.current.mutate(buildVehicleDetails());
  });

  await waitFor(() => expect(hook.result.current.isSuccess).toBe(true));
  expect(phone.api.getRequests('POST /vehicles')).toHaveLength(1);
});

test('a retry after a lost response creates no second record', async () => {
  phone.api.dropNextResponse('POST /vehicles');
  await saveVehicle();

  await saveVehicle();

  expect([phone.api.getRequests('POST /vehicles').length, phone.api.records.vehicles.length]).toEqual([2, 1]);
});

test('changed input after a lost response is not mistaken for the first record', async () => {
  phone.api.dropNextResponse('POST /vehicles');
  await saveVehicle();

  await saveVehicle(buildVehicleDetails({ registration: 'CA 555 123' }));

  expect(phone.api.records.vehicles[0].registration).toBe('CA 555 123');
});

test('an offline write fails with code offline, and is not sent on reconnection', async () => {
  await phone.setAirplaneMode(true);
  await saveVehicle();

  await phone.setAirplaneMode(false);
  await waitFor(() => expect(phone.runtime.connectivity.isOffline()).toBe(false));

  await waitFor(() => expect(hook.result.current.error).toMatchObject({ code: 'offline' }));
  expect(phone.api.getRequests('POST /vehicles')).toEqual([]);
});
