const { randomUUID } = require('node:crypto');

const { expect, openSignInPage, SERVER_URL, test, waitForEmail } = require('../support');
const { captureEmail, capturePage } = require('./capture');
const { submitForm } = require('./steps');

const MAX_ATTEMPT_COUNT = 20;

test('sign-up', async ({ page, secondPage, scenario }) => {
  const emailAddress = `driver-${randomUUID().slice(0, 8)}@example.test`;
  const password = randomUUID();
  const popup = await openSignInPage(page);
  await popup.getByLabel('Email').waitFor();
  await capturePage(popup, 'page-sign-in');
  await submitForm(popup, { Email: emailAddress, Password: 'wrong' }, 'Sign in');
  await capturePage(popup, 'page-sign-in-refused');
  await popup.goto(`${SERVER_URL}/auth/resend`);
  await capturePage(popup, 'page-resend');
  await popup.goto(`${SERVER_URL}/auth/sign-up`);
  await capturePage(popup, 'page-sign-up');
  await submitForm(popup, { Email: emailAddress, Password: '1234' }, 'Create account');
  await capturePage(popup, 'page-sign-up-refused');
  await submitForm(popup, { Password: password }, 'Create account');
  await capturePage(popup, 'page-verification-sent');

  const email = await waitForEmail(scenario, emailAddress, /Confirm your email/);
  await captureEmail(secondPage, email, 'email-verification');
  await secondPage.goto(`${email.links[0]}0`);
  await capturePage(secondPage, 'page-verification-expired');
  await secondPage.goto(email.links[0]);
  await capturePage(secondPage, 'page-verification-password');
  await submitForm(secondPage, { Password: password }, 'Confirm my email');
  await capturePage(secondPage, 'page-email-verified');
});

test('password reset', async ({ page, scenario }) => {
  const operator = await scenario.createOperator();
  await page.goto(`${SERVER_URL}/auth/reset`);
  await capturePage(page, 'page-reset');
  await submitForm(page, { Email: operator.email }, 'Send the link');
  await capturePage(page, 'page-reset-sent');

  const email = await waitForEmail(scenario, operator.email, /password/i);
  await captureEmail(page, email, 'email-reset');
  await page.goto(email.links[0]);
  await capturePage(page, 'page-new-password');
  const password = randomUUID();
  await submitForm(page, { 'New password': password, 'Repeat the password': password }, 'Save password');
  await capturePage(page, 'page-password-changed');
  await page.goto(email.links[0]);
  await capturePage(page, 'page-reset-expired');
});

test('lockout', async ({ page }) => {
  const credentials = { Email: `locked-${randomUUID()}@example.test`, Password: 'wrong' };
  const popup = await openSignInPage(page);
  const passwordField = popup.getByLabel('Password');
  await passwordField.waitFor();
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT && (await passwordField.isVisible()); attemptCount += 1) {
    await submitForm(popup, credentials, 'Sign in');
  }
  await expect(passwordField).toBeHidden();
  await capturePage(popup, 'page-lockout');
});

test('privacy notice and refused links', async ({ page }) => {
  const pathsByName = {
    'page-privacy': '/privacy',
    'page-open-app': '/auth/sign-in',
    'page-bad-sign-in-link': '/auth/authorize',
    'page-not-found': '/payments/return',
  };
  for (const [name, pagePath] of Object.entries(pathsByName)) {
    await page.goto(SERVER_URL + pagePath);
    await capturePage(page, name);
  }
});

test('an expired form', async ({ page, context }) => {
  await page.goto(`${SERVER_URL}/auth/reset`);
  await context.clearCookies();
  await submitForm(page, { Email: 'driver@example.test' }, 'Send the link');
  await capturePage(page, 'page-form-expired');
});

test('public check', async ({ page, context, scenario }) => {
  const { id: ownerId } = await scenario.createOperator();
  const optionsByName = {
    valid: {},
    expired: { daysLeft: -3 },
    revoked: { isRevoked: true },
    'not-yet-valid': { daysLeft: 380 },
  };
  const checkUrls = {};
  for (const [name, options] of Object.entries(optionsByName)) {
    checkUrls[name] = (await scenario.createPermit({ ownerId, ...options })).publicCheckUrl;
    await page.goto(checkUrls[name]);
    await capturePage(page, `check-${name}`);
  }
  await page.goto(`${SERVER_URL}/check/unknown`);
  await capturePage(page, 'check-unknown');

  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  await context.route('**/check/**', (route) => route.abort());
  const offlineUrlsByResult = {
    'Genuine permit': checkUrls.valid,
    'Not genuine': checkUrls.valid.replace(/\w{32}#/, `${'a'.repeat(32)}#`),
    'Cannot check offline': checkUrls.expired.replace(/#.*/, ''),
  };
  for (const [result, url] of Object.entries(offlineUrlsByResult)) {
    await page.goto(url);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(result);
    await capturePage(page, `check-offline-${result.toLowerCase().replaceAll(' ', '-')}`);
  }
});
