import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

import { addCleanupTask } from '../../tests/support/cleanupTasks';
import { brightness } from './brightness';

jest.mock('expo-brightness');

const USER_BRIGHTNESS = 0.3;
let screenBrightness;

beforeEach(() => {
  screenBrightness = USER_BRIGHTNESS;
  getBrightnessAsync.mockImplementation(async () => screenBrightness);
  setBrightnessAsync.mockImplementation(async (value) => (screenBrightness = value));
  restoreSystemBrightnessAsync.mockImplementation(async () => (screenBrightness = USER_BRIGHTNESS));
});

afterEach(() => brightness.restore());

test('raise sets full brightness', async () => {
  await brightness.raise();

  expect(screenBrightness).toBe(1);
});

test("overlapping calls end at the user's own brightness", async () => {
  await Promise.all([
    brightness.raise(),
    brightness.raise(),
    brightness.restore(),
    brightness.raise(),
    brightness.restore(),
  ]);

  expect(screenBrightness).toBe(USER_BRIGHTNESS);
});

test('raise sets full brightness on an Android phone whose adaptive setting cannot be read', async () => {
  addCleanupTask(jest.replaceProperty(Platform, 'OS', 'android').restore);
  getBrightnessAsync.mockRejectedValue(new Error('SettingNotFoundException: screen_auto_brightness_adj'));

  await brightness.raise();

  expect(screenBrightness).toBe(1);
});
