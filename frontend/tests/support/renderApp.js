import { act, render } from '@testing-library/react-native';

import App from '../../App';
import { waitForOfflineCopy } from './offlineCopy';
import { pressButton } from './screenActions';
import { createTestPhone } from './testPhone';

/**
 * Mounts the whole app against a new fake API, signed in as an operator unless the options say otherwise.
 *
 * @param {object} [options]
 * @param {object} [options.records] The fake API's initial records: user, vehicles, applications, permits and so on.
 * @param {boolean} [options.isSignedIn]
 * @param {(services: object, api: object) => void} [options.configure] Scripts the services and the API before mount.
 * @returns The test phone: `api`, `services`, `setAirplaneMode`, with `emitEvent`, `closeApp` and `restartApp`.
 */
export async function renderApp({ configure, ...phoneOptions } = {}) {
  const phone = await createTestPhone(phoneOptions);
  let view = null;

  /** Delivers a live event, as the server's socket would. */
  phone.emitEvent = (event) => act(async () => phone.services.pushService.emitEvent(event));

  phone.closeApp = () => {
    view?.unmount();
    view = null;
  };

  /** Kills the app and starts it cold. `phone.services` is then the new process's. */
  phone.restartApp = async (configureServices) => {
    phone.closeApp();
    await phone.startProcess(configureServices);
    view = render(<App services={phone.services} />);
    await act(async () => {});
  };

  await phone.restartApp(configure);
  return phone;
}

/** Mounts an operator's app, and waits until its offline copy of `records` is stored. */
export async function renderSynchronizedApp(records) {
  const app = await renderApp({ records });
  await waitForOfflineCopy(app);
  return app;
}

export async function restartInAirplaneMode(app) {
  app.closeApp();
  await app.setAirplaneMode(true);
  await app.restartApp();
}

/** Mounts the app with `application` as the account's only one, and opens it from Home or from the queue. */
export async function renderOpenApplication(application, { records, configure } = {}) {
  const app = await renderApp({ records: { ...records, applications: [application] }, configure });
  await pressButton(app.api.records.user.role === 'reviewer' ? application.businessName : application.countryName);
  return app;
}
