import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryKeys } from '../services/queries/queryKeys';
import { addCleanupTask } from './cleanupTasks';

/** Waits for an enabled button with this accessible name, and presses it. */
export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export function findPermitCard(permit) {
  return screen.findByRole('button', { name: new RegExp(permit.number) });
}

/** Opens Permit display from a list. */
export async function openPermit(permit) {
  fireEvent.press(await findPermitCard(permit));
  await screen.findByLabelText('QR code for the public check');
}

export async function openTab(name) {
  fireEvent.press(await screen.findByLabelText(name));
}

/** Waits until an operator's app has fetched, and stored, all that it keeps for offline use. */
export async function waitForOfflineCopy({ runtime, api }) {
  const { queryClient, persister } = runtime;
  const currentApplicationKeys = api.records.applications
    .filter(({ status }) => !['approved', 'rejected', 'cancelled'].includes(status))
    .map(({ id }) => queryKeys.application(id));

  await waitFor(() => {
    const queryKeyList = [
      queryKeys.currentPermits,
      queryKeys.vehicleList,
      queryKeys.catalog,
      ...currentApplicationKeys,
    ];
    queryKeyList.forEach((queryKey) => expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(false));
    expect(queryClient.isFetching()).toBe(0);
  });
  await persister.waitForSave();
}

/** Returns AsyncStorage's `[key, text]` pairs, as they are on disk. */
export async function readStoredRows() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

/** Moves the clock to `instant` and lets it run on. Timers stay real, so requests still complete. */
export function setClock(instant) {
  const readRealClock = () => new Date().getTime();
  const offsetMs = new Date(instant).getTime() - readRealClock();
  const spy = jest.spyOn(Date, 'now').mockImplementation(() => Math.round(readRealClock() + offsetMs));
  addCleanupTask(() => spy.mockRestore());
}
