import { startFakeApi } from '../../../dev/fakeApi/server';
import { getAppRuntime } from '../../services/appRuntime';
import { addCleanupTask } from './cleanupTasks';
import { createFakeSecureStorage, createFakeServices } from './fakeServices';
import { setNetworkConnected } from './phoneState';

/** Ends a runtime's requests and timers after its test, so that it cannot write into the next test's storage. */
async function disposeRuntime({ session, queryClient, persister }) {
  await session.endSession();
  queryClient.clear();
  await persister.waitForSave();
}

/**
 * Creates a phone with its own fake API. The secure store and AsyncStorage outlive each app process, as on a device.
 *
 * @param {object} [options]
 * @param {object} [options.records] The fake API's initial records.
 * @param {boolean} [options.isSignedIn] Whether the secure store starts with a session for `records.user`.
 */
export async function createTestPhone({ records, isSignedIn = true } = {}) {
  const api = await startFakeApi(records);
  addCleanupTask(api.stop);
  const secureStorage = createFakeSecureStorage();
  if (isSignedIn) {
    const { token, user } = api.records;
    secureStorage.values.set('tsela.session', JSON.stringify({ token, userId: user.id, role: user.role }));
  }

  const phone = {
    api,
    secureStorage,
    services: null,
    runtime: null,

    /** Ends the current process, if any, and creates the services of a new one, with nothing in memory. */
    async startProcess(configureServices) {
      await phone.runtime?.queryClient.cancelQueries();
      await phone.runtime?.persister.waitForSave();

      phone.services = createFakeServices({ serverUrl: api.serverUrl, secureStorage });
      configureServices?.(phone.services, api);
      const runtime = getAppRuntime(phone.services);
      addCleanupTask(() => disposeRuntime(runtime));
      phone.runtime = runtime;
    },

    async setAirplaneMode(isEnabled) {
      api.setNetworkFailure(isEnabled ? 'unreachable' : null);
      await setNetworkConnected(!isEnabled);
    },
  };
  return phone;
}

/** Creates a phone whose process has restored its session and mounts no screen. */
export async function createRunningPhone(records) {
  const phone = await createTestPhone({ records });
  await phone.startProcess();
  await phone.runtime.session.restoreSession();
  return phone;
}
