const { randomUUID } = require('node:crypto');

const { expect, openSignInPage, submitSignInForm, test, waitForEmail } = require('./support');

test('a new operator signs up, confirms the email and reaches Profile setup', async ({ page, scenario }) => {
  const account = { email: `sign-up-${randomUUID()}@example.test`, password: randomUUID() };
  const popup = await openSignInPage(page);

  await popup.getByRole('link', { name: 'Create an account' }).click();
  await popup.getByLabel('Email').fill(account.email);
  await popup.getByLabel('Password').fill(account.password);
  await popup.getByRole('button', { name: 'Create account' }).click();
  const { links } = await waitForEmail(scenario, account.email, /Confirm your email/);
  // The link opens in a tab of its own, as it does from a mail app.
  const mailTab = await page.context().newPage();
  await mailTab.goto(links[0]);
  await expect(mailTab.getByRole('heading', { name: 'Email confirmed' })).toBeVisible();
  await popup.getByRole('link', { name: 'Sign in' }).click();
  await submitSignInForm(popup, account);

  await expect(page.getByText('Tell us who you are')).toBeVisible();
});
