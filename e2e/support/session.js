const { expect } = require('@playwright/test');

// Where dev/app/browserServices.js keeps the secure store's session entry.
const SESSION_STORAGE_KEY = 'secureStorage.tsela.session';

/** Presses a control that opens the in-app browser, which is a popup in the preview, and returns that popup. */
async function openBrowserSession(page, control) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), control.click()]);
  return popup;
}

/** Presses the popup's last button, and waits until the redirect has returned to the app. */
async function finishBrowserSession(popup, buttonName) {
  const closing = popup.waitForEvent('close');
  await popup.getByRole('button', { name: buttonName, exact: true }).click({ noWaitAfter: true });
  await closing;
}

async function openSignInPage(page) {
  await page.goto('/');
  return openBrowserSession(page, page.getByRole('button', { name: /sign in/i }));
}

async function submitSignInForm(popup, { email, password }) {
  await popup.getByLabel('Email').fill(email);
  await popup.getByLabel('Password').fill(password);
  await finishBrowserSession(popup, 'Sign in');
}

/** Signs in as a person does: from the app's button, through the hosted page. */
async function signIn(page, account) {
  await submitSignInForm(await openSignInPage(page), account);
  await expect(page.getByRole('button', { name: /sign in/i })).toBeHidden();
}

/** Opens the app already signed in with the account's token, which is faster than `signIn`. */
async function openSignedInApp(page, { id, role, token }) {
  await page.goto('/blank');
  const session = JSON.stringify({ token, userId: id, role });
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), [SESSION_STORAGE_KEY, session]);
  await page.goto('/');
}

/** Presses the app's `control`, then 'Pay' or 'Decline' on the gateway stand-in's page. */
async function payAtGateway(page, control, buttonName = 'Pay') {
  await finishBrowserSession(await openBrowserSession(page, control), buttonName);
}

module.exports = { openBrowserSession, openSignInPage, openSignedInApp, payAtGateway, signIn, submitSignInForm };
