import { deleteSession } from '../api/account';
import { createHttpClient } from '../api/httpClient';
import { queryKeys } from '../queries/queryKeys';
import { createStore } from '../store';

const SESSION_NAME = 'tsela.session';
const NO_SESSION = { token: null, userId: null, role: null };

// Decryption takes time in proportion to the data, so the first screen waits only for what it shows.
const STARTUP_QUERY_KEYS = [queryKeys.me, queryKeys.permits, queryKeys.currentApplications];
const DEFERRED_QUERY_KEYS = [
  queryKeys.catalog,
  queryKeys.vehicleList,
  queryKeys.pastApplications,
  queryKeys.applicationDetails,
];

/**
 * Owns the token, and the lifetime of everything stored for its account.
 * After a 401 the session keeps `userId` without a token, which records whose permits are on the phone.
 */
export function createSessionManager(runtime) {
  const { secureStorage, crashReporter, localAlerts, temporaryFiles, serverUrl } = runtime.services;
  const store = createStore(NO_SESSION);
  let restoration = null;

  const getToken = () => store.getState().token;
  const isOperator = () => Boolean(getToken()) && store.getState().role === 'operator';

  function setSession(session) {
    store.setState(session);
    crashReporter.setUserId(session.token ? session.userId : null);
  }

  /** Runs every step, even when one fails. */
  function runCleanup(steps) {
    return Promise.all(steps.map((step) => step.catch(crashReporter.recordError)));
  }

  function removeAccountDataExcept(keptQueryKeys) {
    runtime.localState.clearMemory();
    runtime.uploads.cancelAll();
    runtime.externalTargets.clear();
    runtime.recoveredPhoto.setState(null);
    return runCleanup([
      runtime.persister.removeQueriesExcept(keptQueryKeys),
      localAlerts.cancelAll(),
      temporaryFiles.deleteAll(),
    ]);
  }

  async function loadStoredSession() {
    const [storedSession] = await Promise.all([
      secureStorage.getItem(SESSION_NAME),
      runtime.encryptedStorage.loadKey(),
    ]);
    const session = storedSession === null ? NO_SESSION : JSON.parse(storedSession);

    if (session.token) {
      await Promise.all([runtime.persister.restoreQueries(STARTUP_QUERY_KEYS), runtime.localState.restoreValues()]);
    } else {
      // Rows without a userId are left over from an interrupted sign-out.
      const keptQueryKeys = session.userId ? [queryKeys.permits] : [];
      await runtime.persister.restoreQueries(keptQueryKeys);
      await runtime.persister.removeQueriesExcept(keptQueryKeys);
    }
    // No upload or share outlives the process that began it.
    await runCleanup([temporaryFiles.deleteAll()]);
    setSession(session);
  }

  /** Restores the session and the cache once. After a rejection, the next call starts again. */
  function restoreSession() {
    restoration ??= loadStoredSession().catch((error) => {
      restoration = null;
      throw error;
    });
    return restoration;
  }

  async function startSession({ token, user }) {
    if (user.id !== store.getState().userId || user.role !== 'operator') {
      await removeAccountDataExcept([]);
      await runtime.encryptedStorage.destroy();
    }
    const session = { token, userId: user.id, role: user.role };
    await secureStorage.setItem(SESSION_NAME, JSON.stringify(session));
    runtime.queryClient.setQueryData(queryKeys.me, user);
    setSession(session);
  }

  /** Handles a refused token. The permits stay, so that a driver can show them after a password reset elsewhere. */
  async function expireSession() {
    if (!getToken()) return;
    const keptQueryKeys = isOperator() ? [queryKeys.permits] : [];
    const session = { ...store.getState(), token: null };
    setSession(session);
    await runCleanup([
      removeAccountDataExcept(keptQueryKeys),
      secureStorage.setItem(SESSION_NAME, JSON.stringify(session)),
    ]);
  }

  async function endSession() {
    const token = getToken();
    // Sign-out works offline, so it neither awaits the server nor fails with it; an unused token expires there.
    if (token) deleteSession(createHttpClient({ serverUrl, getToken: () => token })).catch(() => {});
    setSession(NO_SESSION);
    await runCleanup([
      removeAccountDataExcept([]),
      runtime.encryptedStorage.destroy(),
      secureStorage.deleteItem(SESSION_NAME),
    ]);
  }

  return {
    subscribe: store.subscribe,
    getState: store.getState,
    getToken,
    isOperator,
    restoreSession,
    restoreDeferredQueries: () =>
      runtime.persister.restoreQueries(DEFERRED_QUERY_KEYS).catch(crashReporter.recordError),
    startSession,
    expireSession,
    endSession,
  };
}
