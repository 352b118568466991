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

// iOS changes the whole screen's setting, so the user's value is kept. Android overrides only this window, and
// reading its adaptive setting can throw.
async function raiseBrightness() {
  if (Platform.OS === 'ios') previousBrightness ??= await getBrightnessAsync();
  await setBrightnessAsync(1);
}

async function restoreBrightness() {
  if (Platform.OS === 'android') await restoreSystemBrightnessAsync();
  else if (previousBrightness !== null) await setBrightnessAsync(previousBrightness);
  previousBrightness = null;
}

export const brightness = {
  raise: () => enqueueOperation(raiseBrightness),
  restore: () => enqueueOperation(restoreBrightness),
};
