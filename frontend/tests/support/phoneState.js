import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { addCleanupTask } from './cleanupTasks';

const networkListeners = new Set();
const appStateListeners = new Set();
let networkState;

/** Puts the phone in the foreground, with a network. */
export function resetPhoneState() {
  networkState = { isConnected: true };
  NetInfo.refresh.mockImplementation(async () => networkState);
  NetInfo.addEventListener.mockImplementation((listener) => {
    networkListeners.add(listener);
    listener(networkState);
    return () => networkListeners.delete(listener);
  });

  focusManager.setFocused(undefined);
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    if (eventName === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

/** Sets what the phone reports about its network, whether or not the API can be reached. */
export async function setNetworkConnected(isConnected) {
  networkState = { isConnected };
  await act(async () => networkListeners.forEach((listener) => listener(networkState)));
}

/** Takes active, inactive or background. */
export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

/** Moves the clock to `instant` and lets it run on. Timers stay real, so requests still complete. */
export function setClock(instant) {
  const readRealClock = () => new Date().getTime();
  const offsetMs = new Date(instant).getTime() - readRealClock();
  const spy = jest.spyOn(Date, 'now').mockImplementation(() => Math.round(readRealClock() + offsetMs));
  addCleanupTask(() => spy.mockRestore());
}
