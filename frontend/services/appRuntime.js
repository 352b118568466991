import { createHttpClient } from './api/httpClient';
import { createConnectivity } from './connectivity';
import { createMailbox } from './mailbox';
import { createQueryClient } from './queries/queryClient';
import { createSessionManager } from './session/sessionManager';
import { createSignInFlow } from './session/signInFlow';
import { createEncryptedStorage } from './storage/encryptedStorage';
import { createLocalState } from './storage/localState';
import { createQueryPersister } from './storage/queryPersister';
import { createStore } from './store';
import { createUploadManager } from './uploadManager';

const runtimesByServices = new WeakMap();

function createAppRuntime(services) {
  const { serverUrl, crashReporter } = services;
  const connectivity = createConnectivity(serverUrl);
  const queryClient = createQueryClient(connectivity);
  const encryptedStorage = createEncryptedStorage(services);
  // A reviewer's data is never stored on the phone.
  const isPersistent = () => runtime.session.isOperator();
  const onError = crashReporter.recordError;

  const runtime = {
    services,
    connectivity,
    queryClient,
    encryptedStorage,
    httpClient: createHttpClient({
      serverUrl,
      getToken: () => runtime.session.getToken(),
      onUnauthorized: () => runtime.session.expireSession(),
      onUnreachable: connectivity.checkConnection,
    }),
    persister: createQueryPersister({ queryClient, encryptedStorage, isEnabled: isPersistent, onError }),
    localState: createLocalState({ encryptedStorage, isPersistent, onError }),
    externalTargets: createMailbox(),
    recoveredPhoto: createStore(null),
  };
  runtime.session = createSessionManager(runtime);
  runtime.signInFlow = createSignInFlow(runtime);
  runtime.uploads = createUploadManager(runtime);
  return runtime;
}

/**
 * Returns the long-lived objects that are built on `services`. The screens and the background task can run in one
 * process, and must share them: two caches would overwrite each other's rows.
 */
export function getAppRuntime(services) {
  if (!runtimesByServices.has(services)) runtimesByServices.set(services, createAppRuntime(services));
  return runtimesByServices.get(services);
}
