const { randomUUID } = require('node:crypto');

const {
  getAlert,
  getApplicationRow,
  getButton,
  getField,
  getHeading,
  getPermitCard,
  getQueueRow,
  getText,
  openConnectedApp,
  openQueue,
  openReview,
  requestInformation,
  restartWithoutServer,
  revokePermit,
} = require('./flows');
const { expect, test } = require('./support');

async function sendMessage(page, fieldName, text) {
  await getField(page, fieldName).fill(text);
  await getButton(page, 'Send message').click();
  await expect(getField(page, fieldName)).toBeEmpty();
}

test.describe('with an application under review', () => {
  let application;

  test.beforeEach(async ({ page, secondPage: reviewerPage, scenario }) => {
    const operator = await scenario.createOperator();
    application = await scenario.createApplication({ ownerId: operator.id, status: 'under_review' });
    await openConnectedApp(page, operator);
    await openReview(reviewerPage, await scenario.createReviewer(), application);
  });

  test('Home shows a new status without a refresh', async ({ page, secondPage: reviewerPage }) => {
    await expect(getApplicationRow(page, application)).toContainText('Under review');

    await requestInformation(reviewerPage, 'Please send a clearer ID copy.');

    await expect(getApplicationRow(page, application)).toContainText('Info requested');
    await expect(getHeading(page, 'Needs your action')).toBeVisible();
  });

  test('Application detail shows a request without a refresh', async ({ page, secondPage: reviewerPage }) => {
    await getApplicationRow(page, application).click();
    await expect(getHeading(page, 'Application')).toBeVisible();

    await requestInformation(reviewerPage, 'Please send a clearer ID copy.');

    await expect(getText(page, 'Please send a clearer ID copy.')).toBeVisible();
    await expect(getButton(page, 'Resubmit')).toBeVisible();
  });

  test('messages arrive in both directions', async ({ page, secondPage: reviewerPage }) => {
    await sendMessage(reviewerPage, 'Message the operator', 'Is the trailer insured too?');
    await getAlert(page, 'New message').click();
    await expect(getText(page, 'Is the trailer insured too?')).toBeVisible();

    await sendMessage(page, 'Message the agency', 'Yes, on the same policy.');

    await expect(getText(reviewerPage, 'Yes, on the same policy.')).toBeVisible();
  });
});

test.describe('with a permit on display', () => {
  let permit;

  test.beforeEach(async ({ page, secondPage: reviewerPage, scenario }) => {
    const operator = await scenario.createOperator();
    permit = await scenario.createPermit({ ownerId: operator.id });
    await openConnectedApp(page, operator);
    await getPermitCard(page, permit).click();
    await expect(getHeading(page, 'Valid')).toBeVisible();
    await openReview(reviewerPage, await scenario.createReviewer(), permit);
  });

  test('Permit display shows a revocation without a refresh', async ({ page, secondPage: reviewerPage }) => {
    await revokePermit(reviewerPage, 'The insurance has lapsed.');

    await expect(getHeading(page, 'Revoked')).toBeVisible();
    await expect(getText(page, 'The insurance has lapsed.')).toBeVisible();
  });

  test('a revocation survives an offline restart', async ({ page, secondPage: reviewerPage }) => {
    await revokePermit(reviewerPage, 'The insurance has lapsed.');
    await expect(getHeading(page, 'Revoked')).toBeVisible();

    await restartWithoutServer(page);
    await page.getByRole('button', { name: 'Past permits' }).click();
    await page.getByRole('button', { name: permit.number }).click();

    await expect(getHeading(page, 'Revoked')).toBeVisible();
  });
});

test('the queue shows a paid application without a refresh', async ({ page, scenario }) => {
  const operator = await scenario.createOperator({ businessName: `Haulage ${randomUUID().slice(0, 8)}` });
  await openQueue(page, await scenario.createReviewer(), operator.businessName);
  await expect(getHeading(page, 'No matches')).toBeVisible();

  const application = await scenario.createApplication({ ownerId: operator.id, status: 'under_review' });

  await expect(getQueueRow(page, application)).toContainText('Under review');
});
