const {
  approveApplication,
  calculateValidTo,
  createDocumentFile,
  getAgencyToday,
  getAlert,
  getApplicationRow,
  getButton,
  getField,
  getHeading,
  getPermitCard,
  getSheet,
  getText,
  listNotificationTypes,
  openConnectedApp,
  openReview,
  requestInformation,
  uploadDocument,
} = require('./flows');
const { expect, test } = require('./support');

/** Opens Home on `page` and the review screen on `reviewerPage`, for one application under review. */
async function openApplicationUnderReview({ page, reviewerPage, scenario }) {
  const operator = await scenario.createOperator();
  const application = await scenario.createApplication({ ownerId: operator.id, status: 'under_review' });
  const socketEvents = await openConnectedApp(page, operator);
  await openReview(reviewerPage, await scenario.createReviewer(), application);
  return { application, socketEvents };
}

test('6. Information request round trip', async ({ browser, page, secondPage: reviewerPage, scenario }) => {
  const requestText = 'Please send the second page of the insurance policy.';
  const file = await createDocumentFile(browser, 'pdf');
  const { application, socketEvents } = await openApplicationUnderReview({ page, reviewerPage, scenario });

  await requestInformation(reviewerPage, requestText);
  await getAlert(page, 'More information needed').click();

  expect(listNotificationTypes(socketEvents)).toContain('info_requested');
  await expect(getText(page, requestText)).toBeVisible();

  await getButton(page, 'Upload').click();
  await uploadDocument(page, { kindName: 'Insurance', source: 'File', file });
  await expect(page.getByRole('button', { name: 'Insurance 2 files' })).toBeVisible();
  await getButton(page, 'Resubmit').click();

  await expect(getHeading(page, 'Application')).toBeVisible();
  await expect(getText(page, 'Under review').first()).toBeVisible();
  await expect(reviewerPage.getByRole('button', { name: /^Insurance .* New$/ })).toBeVisible();
  expect(await scenario.getApplication({ applicationId: application.id })).toMatchObject({ status: 'under_review' });
});

test('7. Rejection needs a reason', async ({ page, secondPage: reviewerPage, scenario }) => {
  const reason = 'The roadworthy certificate is for another vehicle.';
  const { application, socketEvents } = await openApplicationUnderReview({ page, reviewerPage, scenario });
  const sheet = getSheet(reviewerPage);
  await getButton(reviewerPage, 'Reject').click();

  await getButton(sheet, 'Reject').click();

  await expect(sheet.getByRole('alert')).toHaveText('Enter a reason. The operator will see it.');
  expect(await scenario.getApplication({ applicationId: application.id })).toMatchObject({ status: 'under_review' });

  await getField(sheet, 'Reason').fill(reason);
  await getButton(sheet, 'Reject').click();
  await getAlert(page, 'Application rejected').click();

  expect(listNotificationTypes(socketEvents)).toContain('rejected');
  await expect(getText(page, reason)).toBeVisible();
});

test('8. Approval creates a permit', async ({ page, secondPage: reviewerPage, scenario }) => {
  const { application } = await openApplicationUnderReview({ page, reviewerPage, scenario });

  await approveApplication(reviewerPage);

  const { permit } = await scenario.getApplication({ applicationId: application.id });
  const today = getAgencyToday();
  expect(permit).toMatchObject({ status: 'active', validFrom: today, validTo: calculateValidTo(today) });
  await expect(getPermitCard(page, application)).toContainText(permit.number);
  await expect(getApplicationRow(page, application)).toContainText('Approved');
});
