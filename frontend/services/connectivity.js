import NetInfo from '@react-native-community/netinfo';

import { isServerReachable } from './api/health';
import { createHttpClient } from './api/httpClient';
import { createStore } from './store';

export const OFFLINE_POLL_INTERVAL_MS = 5000;

/**
 * Tracks whether the API can be reached. The phone reports "connected" on a SIM without data and behind a Wi-Fi
 * portal, so its report counts only when negative; otherwise GET /health decides.
 */
export function createConnectivity(serverUrl) {
  const httpClient = createHttpClient({ serverUrl, getToken: () => null });
  const offlineStore = createStore(false);
  let isMonitoring = false;
  let hasNetwork = true;
  let activeCheck = null;
  let pollTimer;

  function setOffline(isOffline) {
    clearTimeout(pollTimer);
    if (isOffline && isMonitoring) pollTimer = setTimeout(checkConnection, OFFLINE_POLL_INTERVAL_MS);
    if (isOffline !== offlineStore.getState()) offlineStore.setState(isOffline);
  }

  function startCheck() {
    const check = isServerReachable(httpClient).then((isReachable) => {
      // A check that began on the previous network says nothing about this one.
      if (activeCheck !== check) return;
      activeCheck = null;
      setOffline(!isReachable);
    });
    activeCheck = check;
  }

  function handleNetworkChange({ isConnected }) {
    hasNetwork = isConnected !== false;
    activeCheck = null;
    if (hasNetwork) startCheck();
    else setOffline(true);
  }

  async function checkConnection() {
    if (!isMonitoring) return;
    // iOS sends no network event to a suspended app, so a negative report is read again.
    if (!hasNetwork) handleNetworkChange(await NetInfo.refresh());
    else if (!activeCheck) startCheck();
    await activeCheck;
  }

  /** Starts monitoring, and returns the function that stops it. */
  function startMonitoring() {
    isMonitoring = true;
    // NetInfo's own reachability check would call a third-party host.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const unsubscribe = NetInfo.addEventListener(handleNetworkChange);
    return () => {
      isMonitoring = false;
      activeCheck = null;
      clearTimeout(pollTimer);
      unsubscribe();
    };
  }

  return { isOffline: offlineStore.getState, subscribe: offlineStore.subscribe, checkConnection, startMonitoring };
}
