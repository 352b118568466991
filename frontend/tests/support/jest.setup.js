import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { runCleanupTasks } from './cleanupTasks';
import { resetPhoneState } from './phoneState';

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
// The cache's garbage-collection timers run for minutes, and must not keep Jest's process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(() => {
  resetPhoneState();
  // Responses arrive over real sockets at any moment, so their renders cannot be inside act(); tests await them.
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  cleanup();
  jest.useRealTimers();
  await runCleanupTasks();
  await AsyncStorage.clear();
});
