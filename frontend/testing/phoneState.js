import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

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
