import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

let previousBrightness = null;
let lastOperation = Promise.resolve();

// In call order: otherwise a quick return to the permit would record full brightness as the user's own setting.
function enqueueOperation(operation) {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => {});
  return result;
}

async function raiseBrightness() {
  previousBrightness ??= await getBrightnessAsync();
  await setBrightnessAsync(1);
}

async function restoreBrightness() {
  if (previousBrightness === null) return;
  // Android overrides only this window, and can hand control back. iOS changes the whole screen's setting.
  await (Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(previousBrightness));
  previousBrightness = null;
}

export const brightness = {
  raise: () => enqueueOperation(raiseBrightness),
  restore: () => enqueueOperation(restoreBrightness),
};
