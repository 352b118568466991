import { useSyncExternalStore } from 'react';

import { useAppRuntime } from '../context/ServicesContext';

/** `isOffline` is true when the phone has no network, and also when the server cannot be reached. */
export function useConnectivity() {
  const { connectivity } = useAppRuntime();
  const isOffline = useSyncExternalStore(connectivity.subscribe, connectivity.isOffline);
  return { isOffline, checkConnection: connectivity.checkConnection };
}
