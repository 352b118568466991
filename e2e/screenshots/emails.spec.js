const { randomUUID } = require('node:crypto');

const { SERVER_URL, test, waitForEmail } = require('../support');
const { captureEmail } = require('./capture');
const { findTestAccount, submitForm } = require('./steps');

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
  const administrator = findTestAccount('admin');
  await page.goto(`${SERVER_URL}/admin/privacy/deletionrequest/`);
  await submitForm(page, { Email: administrator.email, Password: administrator.password }, 'Log in');
  await page.getByRole('row').filter({ hasText: operator.email }).getByRole('checkbox').check();
  await page.getByRole('combobox').selectOption('clear_requests');
  await submitForm(page, {}, 'Go');
  await submitForm(page, {}, 'Clear personal data');
  await captureEmails(page, scenario, operator.email, { clearing: /deleted/i });
});
