import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { queryKeys } from '../../services/queries/queryKeys';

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
