import { createSession } from '../api/account';
import { ApiError } from '../api/ApiError';
import { parseRedirect } from '../links';
import { encodeBase64 } from '../storage/encoding';
import { createStore } from '../store';

const PENDING_SIGN_IN_NAME = 'tsela.pendingSignIn';
const RANDOM_BYTE_COUNT = 32;

function toBase64Url(base64) {
  return base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=+$/, '');
}

/**
 * Signs in through the hosted page with PKCE. The redirect can arrive as the browser's result, as a link after the
 * browser reported "dismiss", or as the link that starts the app, so the verifier waits in the secure store.
 */
export function createSignInFlow(runtime) {
  const { browser, crypto, secureStorage, serverUrl, redirectUris, crashReporter } = runtime.services;
  const store = createStore({ activeStepCount: 0, error: null });
  const receivedCodes = new Set();

  async function trackStep(step) {
    store.setState({ activeStepCount: store.getState().activeStepCount + 1, error: null });
    let stepError = null;
    try {
      await step();
    } catch (error) {
      if (!(error instanceof ApiError)) crashReporter.recordError(error);
      stepError = error instanceof ApiError ? error : new ApiError({ code: 'sign_in_failed' });
    }
    const { activeStepCount, error } = store.getState();
    store.setState({ activeStepCount: activeStepCount - 1, error: stepError ?? error });
  }

  async function createRandomText() {
    return toBase64Url(encodeBase64(await crypto.getRandomBytes(RANDOM_BYTE_COUNT)));
  }

  async function exchangeCode(code, state) {
    const pendingSignIn = JSON.parse(await secureStorage.getItem(PENDING_SIGN_IN_NAME));
    // Android repeats the link that started the app when it restores the app from the recent list.
    if (!pendingSignIn) return;
    if (pendingSignIn.state !== state) throw new ApiError({ code: 'sign_in_failed' });

    await secureStorage.deleteItem(PENDING_SIGN_IN_NAME);
    const session = await createSession(runtime.httpClient, { code, codeVerifier: pendingSignIn.codeVerifier });
    await runtime.session.startSession(session);
  }

  async function handleLink(url) {
    const parameters = parseRedirect(url, redirectUris.auth);
    const code = parameters?.get('code');
    if (!code || receivedCodes.has(code) || runtime.session.getToken()) return;
    receivedCodes.add(code);
    await trackStep(() => exchangeCode(code, parameters.get('state')));
  }

  async function openSignInPage() {
    const [codeVerifier, state] = await Promise.all([createRandomText(), createRandomText()]);
    await secureStorage.setItem(PENDING_SIGN_IN_NAME, JSON.stringify({ codeVerifier, state }));
    const query = new URLSearchParams({
      redirect_uri: redirectUris.auth,
      code_challenge: toBase64Url(await crypto.hashSha256ToBase64(codeVerifier)),
      state,
    });
    const result = await browser.openAuthSession(`${serverUrl}/auth/authorize?${query}`, redirectUris.auth);
    if (result.type === 'success') await handleLink(result.url);
  }

  async function signIn() {
    if (store.getState().activeStepCount === 0) await trackStep(openSignInPage);
  }

  return { subscribe: store.subscribe, getState: store.getState, signIn, handleLink };
}
