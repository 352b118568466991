import { createHash } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';

import { buildApplication, buildDraft, buildPayment, buildReturnLink, pressButton, renderApp } from './support';

const findHome = () => screen.findByRole('button', { name: 'New application' });

/** Opens the sign-in page in a browser that reports "dismiss", and returns the link that the page would send back. */
async function dismissSignInPage(app) {
  const { openAuthSession } = app.services.browser;
  openAuthSession.mockResolvedValue({ type: 'dismiss' });
  await pressButton('Sign in');
  await waitFor(() => expect(openAuthSession).toHaveBeenCalled());
  return buildReturnLink(...openAuthSession.mock.lastCall);
}

function buildPendingApplication() {
  return buildApplication({ status: 'awaiting_payment', payments: [buildPayment({ status: 'pending' })] });
}

describe('sign-in', () => {
  test('sends the verifier whose hash was the challenge', async () => {
    const app = await renderApp({ isSignedIn: false });

    await pressButton('Sign in');
    await findHome();

    const pageUrl = new URL(app.services.browser.openAuthSession.mock.lastCall[0]);
    const [{ body }] = app.api.getRequests('POST /session');
    expect(pageUrl.searchParams.get('code_challenge')).toBe(
      createHash('sha256').update(body.codeVerifier).digest('base64url'),
    );
  });

  test('completes when the browser reports "dismiss" and the link follows', async () => {
    const app = await renderApp({ isSignedIn: false });
    const returnLink = await dismissSignInPage(app);

    await act(async () => app.services.browser.openLink(returnLink));

    expect(await findHome()).toBeOnTheScreen();
  });

  test('completes when the link starts the app cold', async () => {
    const app = await renderApp({ isSignedIn: false });
    const returnLink = await dismissSignInPage(app);

    await app.restartApp(({ browser }) => browser.getInitialLink.mockResolvedValue(returnLink));

    expect(await findHome()).toBeOnTheScreen();
  });

  test('exchanges the code once when both the link and the browser deliver it', async () => {
    const app = await renderApp({ isSignedIn: false });
    app.services.browser.openAuthSession.mockImplementation(async (url, redirectUri) => {
      const returnLink = buildReturnLink(url, redirectUri);
      app.services.browser.openLink(returnLink);
      return { type: 'success', url: returnLink };
    });

    await pressButton('Sign in');
    await findHome();

    expect(app.api.getRequests('POST /session')).toHaveLength(1);
  });

  test('refuses a link whose state is not the one that was sent', async () => {
    const app = await renderApp({ isSignedIn: false });
    await dismissSignInPage(app);

    await act(async () => app.services.browser.openLink('tsela://auth?code=other&state=other'));

    expect(await screen.findByText('Sign-in did not finish. Please try again.')).toBeOnTheScreen();
    expect(app.api.getRequests('POST /session')).toEqual([]);
  });
});

describe('payment', () => {
  test('completes when the browser reports "dismiss" after success', async () => {
    const app = await renderApp({ records: { applications: [buildDraft()] } });
    app.services.browser.openAuthSession.mockResolvedValue({ type: 'dismiss' });

    await pressButton(/Draft/);
    await pressButton('Submit and pay');

    expect(await screen.findByText('Payment received')).toBeOnTheScreen();
  });

  test('completes when the link starts the app cold', async () => {
    const application = buildPendingApplication();

    await renderApp({
      records: { applications: [application] },
      configure: ({ browser }) =>
        browser.getInitialLink.mockResolvedValue(`tsela://payment?applicationId=${application.id}`),
    });

    expect(await screen.findByText('Payment received')).toBeOnTheScreen();
  });

  test('takes the result from the server, whatever the link claims', async () => {
    const application = buildPendingApplication();

    await renderApp({
      records: { applications: [application], gatewayStatus: 'failed' },
      configure: ({ browser }) =>
        browser.getInitialLink.mockResolvedValue(`tsela://payment?applicationId=${application.id}&status=paid`),
    });

    expect(await screen.findByText('Payment failed')).toBeOnTheScreen();
  });

  test('a pending payment turns paid by polling', async () => {
    const draft = buildDraft();
    await renderApp({ records: { applications: [draft], gatewayStatus: 'pending' } });
    await pressButton(/Draft/);
    await pressButton('Submit and pay');
    await screen.findByText('Not confirmed yet');

    Object.assign(draft, { status: 'under_review', payments: [buildPayment()] });

    expect(await screen.findByText('Payment received')).toBeOnTheScreen();
  });
});
