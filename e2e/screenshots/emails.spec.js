const { randomUUID } = require('node:crypto');

const { SERVER_URL, test, waitForEmail } = require('../support');
const { captureEmail, capturePage } = require('./capture');
const { findTestAccount, submitForm } = require('./steps');

const administrator = findTestAccount('admin');

async function openAdminPage(page, path) {
  await page.goto(`${SERVER_URL}/admin/${path}`);
  await submitForm(page, { Email: administrator.email, Password: administrator.password }, 'Log in');
}

async function captureEmails(page, scenario, recipient, subjectsByName) {
  for (const [name, subjectPattern] of Object.entries(subjectsByName)) {
    await captureEmail(page, await waitForEmail(scenario, recipient, subjectPattern), `email-${name}`);
  }
}

function postAs(request, account, path, data) {
  const headers = { Authorization: `Bearer ${account.token}` };
  return request.post(`${SERVER_URL}/api${path}`, { headers, data, failOnStatusCode: true });
}

test('application emails', async ({ page, request, scenario }) => {
  const operator = await scenario.createOperator();
  const reviewer = await scenario.createReviewer();
  const ownerId = operator.id;
  const application = await scenario.createApplication({ ownerId, status: 'info_requested', reviewerId: reviewer.id });
  await postAs(request, reviewer, '/messages', { applicationId: application.id, body: 'A clear photo is enough.' });
  await postAs(request, operator, `/applications/${application.id}/resubmit`);
  await scenario.createApplication({ ownerId, status: 'rejected' });
  const unpaidApplication = await scenario.createApplication({ ownerId, status: 'awaiting_payment' });
  await postAs(request, operator, `/applications/${unpaidApplication.id}/pay`, { returnUrl: 'tsela://payment' });
  await scenario.expirePendingPayment({ applicationId: unpaidApplication.id });

  await captureEmails(page, scenario, reviewer.email, { resubmission: /resubmitted/i });
  await captureEmails(page, scenario, operator.email, {
    receipt: /payment received/i,
    'payment-failed': /payment failed/i,
    request: /information/i,
    message: /message/i,
    rejection: /rejected/i,
  });
});

test('permit emails', async ({ page, request, scenario }) => {
  const operator = await scenario.createOperator();
  const ownerId = operator.id;
  const revokedPermit = await scenario.createPermit({ ownerId, daysLeft: 45 });
  const renewal = await (await postAs(request, operator, `/permits/${revokedPermit.id}/renew`)).json();
  await postAs(request, operator, `/applications/${renewal.id}/submit`);
  await postAs(request, await scenario.createReviewer(), `/permits/${revokedPermit.id}/revoke`, {
    reason: 'The insurance has lapsed.',
  });
  await scenario.createPermit({ ownerId, daysLeft: 30 });
  await scenario.createPermit({ ownerId, daysLeft: -1 });
  await scenario.runNightlyJob();

  await captureEmails(page, scenario, operator.email, {
    approval: /approved/i,
    revocation: /revoked/i,
    cancellation: /cancelled/i,
    reminder: /expires/i,
    expiry: /expired/i,
  });
});

test('a repeated sign-up, then clearing', async ({ page, request, scenario }) => {
  const operator = await scenario.createOperator();
  await page.goto(`${SERVER_URL}/auth/sign-up`);
  await submitForm(page, { Email: operator.email, Password: randomUUID() }, 'Create account');
  await captureEmails(page, scenario, operator.email, { 'already-registered': /already/i });

  await postAs(request, operator, '/deletion-request');
  await scenario.sendDeletionReminder({ ownerId: operator.id, ageDays: 25 });
  await captureEmails(page, scenario, administrator.email, { 'deletion-reminder': /due/i });
  await openAdminPage(page, 'privacy/deletionrequest/');
  await page.getByRole('row').filter({ hasText: operator.email }).getByRole('checkbox').check();
  await page.getByRole('combobox').selectOption('clear_requests');
  await submitForm(page, {}, 'Go');
  await submitForm(page, {}, 'Clear personal data');
  await captureEmails(page, scenario, operator.email, { clearing: /deleted/i });
});

test('a reviewer invitation', async ({ page, scenario }) => {
  const emailAddress = `invited-${randomUUID()}@example.test`;
  await openAdminPage(page, 'accounts/user/add/');
  await submitForm(page, { Email: emailAddress }, 'Save');

  await captureEmails(page, scenario, emailAddress, { invitation: /reviewer account/i });
});

test('a payment after cancelling, and its return page', async ({ page, request, scenario }) => {
  const operator = await scenario.createOperator();
  const { id } = await scenario.createApplication({ ownerId: operator.id, status: 'awaiting_payment' });
  const payResponse = await postAs(request, operator, `/applications/${id}/pay`, { returnUrl: 'tsela://payment' });
  await postAs(request, operator, `/applications/${id}/cancel`);
  const gatewayResponse = await request.post((await payResponse.json()).paymentUrl, {
    form: { paymentStatus: 'paid' },
    maxRedirects: 0,
  });

  // The page's body is served without its redirect, which a desktop browser cannot follow.
  const returnUrl = gatewayResponse.headers().location;
  const body = await (await request.get(returnUrl, { maxRedirects: 0 })).text();
  await page.route('**/payments/return?*', (route) => route.fulfill({ contentType: 'text/html', body }));
  await page.goto(returnUrl);
  await capturePage(page, 'page-return-to-app');
  await captureEmails(page, scenario, operator.email, { refund: /refunded/i });
});
