import { screen } from '@testing-library/react-native';

import {
  buildApplicant,
  buildApplication,
  buildDocument,
  buildReviewer,
  findHeading,
  getButton,
  pressButton,
  pressSheetButton,
  renderOpenApplication,
  SERVER_ERROR,
  testQueryStates,
  typeText,
} from '../../tests/support';

const REJECT_SHEET_TITLE = 'Reject this application';

function renderReview({ configure, ...applicationFields } = {}) {
  const application = buildApplication({ applicant: buildApplicant(), ...applicationFields });
  return renderOpenApplication(application, { records: { user: buildReviewer() }, configure });
}

async function rejectApplication(reason) {
  await pressButton('Reject');
  await typeText('Reason', reason);
  await pressSheetButton(REJECT_SHEET_TITLE, 'Reject');
}

async function approveApplication() {
  await pressButton('Approve');
  await pressButton('Approve and issue permit');
}

testQueryStates({ routeName: 'GET /applications/:id', renderScreen: renderReview, loadedText: 'Naledi Dlamini' });

test('shows the applicant and the vehicle in full', async () => {
  await renderReview();

  await findHeading('Applicant');

  for (const text of ['8001015009087', '+27 82 123 4567', '2015/123456/07', 'YV2RT40A8KB123456', '26,000 kg']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('warns when another operator uses the VIN', async () => {
  await renderReview({
    vinConflicts: [{ businessName: 'Molefe Tours', registration: 'CA 100', recordType: 'permit' }],
  });

  expect(await screen.findByText('Molefe Tours holds an active permit for it as CA 100.')).toBeOnTheScreen();
});

test('marks new and replaced documents, and lists the new one first', async () => {
  const documents = [{ isSuperseded: true }, { isNew: true }].map((flags) =>
    buildDocument({ kind: 'insurance', ...flags }),
  );

  await renderReview({ documents });

  const [firstRow, secondRow] = await screen.findAllByRole('button', { name: 'Insurance' });
  expect(firstRow).toHaveTextContent(/New/);
  expect(secondRow).toHaveTextContent(/Replaced/);
});

test('decisions are disabled offline', async () => {
  const app = await renderReview();
  await findHeading('Applicant');

  await app.setAirplaneMode(true);

  for (const name of ['Approve', 'Reject', 'Request info']) expect(getButton(name)).toBeDisabled();
});

describe('approving', () => {
  test('shows the validity dates before confirmation', async () => {
    const { api } = await renderReview({ proposedValidity: { validFrom: '2099-03-01', validTo: '2100-02-28' } });

    await pressButton('Approve');

    expect(await screen.findByText('1 Mar 2099')).toBeOnTheScreen();
    expect(screen.getByText('28 Feb 2100')).toBeOnTheScreen();
    expect(api.getRequests('POST /applications/:id/approve')).toEqual([]);
  });

  test('shows the issued permit’s number', async () => {
    await renderReview();

    await approveApplication();

    expect(await screen.findByText('CB-G-2026-004512')).toBeOnTheScreen();
  });

  test('offers the next application', async () => {
    const { api } = await renderReview();
    api.records.applications.push(buildApplication({ applicant: buildApplicant({ legalName: 'Kabelo Molefe' }) }));

    await approveApplication();
    await pressButton('Next application');

    expect(await screen.findByText('Kabelo Molefe')).toBeOnTheScreen();
  });

  test('the last application leads back to an empty queue', async () => {
    await renderReview();

    await approveApplication();
    await pressButton('Back to the queue');

    expect(await findHeading('All caught up')).toBeOnTheScreen();
  });
});

describe('rejecting', () => {
  test('is blocked without a reason', async () => {
    const { api } = await renderReview();

    await rejectApplication('  ');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a reason. The operator will see it.');
    expect(api.getRequests('POST /applications/:id/reject')).toEqual([]);
  });

  test('records the reason', async () => {
    await renderReview();

    await rejectApplication('The cover has lapsed.');

    expect(await screen.findByText('The cover has lapsed.')).toBeOnTheScreen();
  });

  test('keeps the reason after a server error', async () => {
    const { api } = await renderReview();
    api.refuseRequests('POST /applications/:id/reject', SERVER_ERROR);

    await rejectApplication('The cover has lapsed.');

    expect(await screen.findByText(SERVER_ERROR.message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('The cover has lapsed.');
  });

  test('keeps the reason when the sheet is closed and opened again', async () => {
    await renderReview();
    await pressButton('Reject');
    await typeText('Reason', 'The cover');

    await pressButton('Cancel');
    await pressButton('Reject');

    expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('The cover');
  });
});

test('a request for information is shown once it is sent', async () => {
  await renderReview();

  await pressButton('Request info');
  await typeText('What do you need?', 'Send the policy.');
  await pressButton('Send request');

  expect(await screen.findByText('Send the policy.')).toBeOnTheScreen();
});

test('revoking a permit records the reason', async () => {
  await renderReview();
  await approveApplication();

  await pressButton('Revoke permit');
  await typeText('Reason', 'Forged insurance.');
  await pressSheetButton('Revoke this permit', 'Revoke permit');

  expect(await screen.findByText('Forged insurance.')).toBeOnTheScreen();
});

describe('a stale decision', () => {
  test('names the version that was on screen when the sheet opened', async () => {
    const app = await renderReview({ version: 3 });
    const [application] = app.api.records.applications;
    await pressButton('Approve');

    Object.assign(application, { version: 4, businessName: 'Dlamini Logistics' });
    await app.emitEvent({ type: 'application.changed', applicationId: application.id });
    await screen.findByText('Dlamini Logistics');
    await pressButton('Approve and issue permit');

    await screen.findByText('Permit issued');
    expect(app.api.getRequests('POST /applications/:id/approve')[0].body.expectedVersion).toBe(3);
  });

  test('shows the server’s refusal and the current application', async () => {
    const { api } = await renderReview();
    await findHeading('Applicant');
    Object.assign(api.records.applications[0], { status: 'rejected', decisionReason: 'The cover has lapsed.' });
    const message = 'This application has changed since you opened it.';
    api.refuseRequests('POST /applications/:id/approve', { status: 409, code: 'stale_version', message });

    await approveApplication();

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await screen.findByText('The cover has lapsed.')).toBeOnTheScreen();
  });
});
