import { screen, waitFor } from '@testing-library/react-native';

import {
  buildApplication,
  buildApplicationEvent,
  buildDraft,
  buildMessage,
  buildPayment,
  buildPermit,
  findHeading,
  getButton,
  openAlert,
  pressButton,
  pressSheetButton,
  renderOpenApplication,
  renderSynchronizedApp,
  SERVER_ERROR,
  testQueryStates,
  typeText,
} from '../../tests/support';

const MESSAGE_FIELD_LABEL = 'Message the agency';

function buildUnpaidApplication(overrides) {
  const events = [buildApplicationEvent({ status: 'awaiting_payment' })];
  return buildApplication({ status: 'awaiting_payment', events, payments: [], ...overrides });
}

testQueryStates({
  routeName: 'GET /applications/:id',
  renderScreen: (options) => renderOpenApplication(buildApplication(), options),
  loadedText: 'Agency review',
});

test('a paid application shows its payment reference', async () => {
  await renderOpenApplication(buildApplication({ payments: [buildPayment({ gatewayRef: 'PAY-1A2B3C' })] }));

  expect(await screen.findByText('PAY-1A2B3C')).toBeOnTheScreen();
});

test('an alert opens an application whose cached copy is still a draft', async () => {
  const draft = buildDraft();
  const app = await renderSynchronizedApp({ applications: [draft] });
  app.api.records.applications = [buildApplication({ id: draft.id })];

  await openAlert(app, { eventType: 'payment_received', targetType: 'application', targetId: draft.id });

  expect(await screen.findByText('Agency review')).toBeOnTheScreen();
});

test('an approved application opens its permit', async () => {
  const permit = buildPermit();
  const application = buildApplication({ status: 'approved', countryName: 'Zambia', permit, permitId: permit.id });
  await renderOpenApplication(application, { records: { permits: [permit] } });

  await pressButton('Show permit');

  expect(await findHeading('Valid')).toBeOnTheScreen();
});

describe('an unpaid application', () => {
  test('can be paid', async () => {
    await renderOpenApplication(buildUnpaidApplication());

    await pressButton('Pay R 1,500.00');

    expect(await findHeading('Payment received')).toBeOnTheScreen();
  });

  test('is cancelled after confirmation', async () => {
    await renderOpenApplication(buildUnpaidApplication());

    await pressButton('Cancel application');
    await pressSheetButton('Cancel this application?', 'Cancel application');

    expect(await screen.findByRole('button', { name: 'Apply again' })).toBeOnTheScreen();
  });

  test('shows why a cancellation is refused', async () => {
    const { api } = await renderOpenApplication(buildUnpaidApplication());
    api.refuseRequests('POST /applications/:id/cancel', { status: 409, message: 'A payment is still in progress.' });

    await pressButton('Cancel application');
    await pressSheetButton('Cancel this application?', 'Cancel application');

    expect(await screen.findByText('A payment is still in progress.')).toBeOnTheScreen();
  });
});

describe('a request for information', () => {
  const buildRequestedApplication = () =>
    buildApplication({ status: 'info_requested', infoRequest: 'Send the policy.' });

  test('shows its text with Upload and Reply', async () => {
    await renderOpenApplication(buildRequestedApplication());

    expect(await screen.findByText('Send the policy.')).toBeOnTheScreen();
    expect(getButton('Upload')).toBeEnabled();
    expect(getButton('Reply')).toBeEnabled();
  });

  test('returns to review with Resubmit', async () => {
    await renderOpenApplication(buildRequestedApplication());

    await pressButton('Resubmit');

    expect(await screen.findByText('Under review')).toBeOnTheScreen();
  });

  test('has its actions disabled offline', async () => {
    const app = await renderOpenApplication(buildRequestedApplication());
    await screen.findByText('Send the policy.');

    await app.setAirplaneMode(true);

    for (const name of ['Upload', 'Reply', 'Resubmit']) expect(getButton(name)).toBeDisabled();
  });
});

describe('a rejected application', () => {
  const buildRejectedApplication = () =>
    buildApplication({ status: 'rejected', decisionReason: 'The cover has lapsed.' });

  test('shows the reviewer’s reason', async () => {
    await renderOpenApplication(buildRejectedApplication());

    expect(await screen.findByText('The cover has lapsed.')).toBeOnTheScreen();
  });

  test('opens a new draft with "Apply again"', async () => {
    await renderOpenApplication(buildRejectedApplication());

    await pressButton('Apply again');

    expect(await findHeading('Which vehicle?')).toBeOnTheScreen();
  });
});

describe('messages', () => {
  async function sendMessage(text) {
    await typeText(MESSAGE_FIELD_LABEL, text);
    await pressButton('Send message');
  }

  test('are shown oldest first', async () => {
    const application = buildApplication();
    const messages = ['Note 2', 'Note 1'].map((body) => buildMessage({ applicationId: application.id, body }));

    await renderOpenApplication(application, { records: { messages } });

    const bubbles = await screen.findAllByText(/^Note \d$/);
    expect(bubbles.map((bubble) => bubble.props.children)).toEqual(['Note 1', 'Note 2']);
  });

  test('are marked as read on opening', async () => {
    const application = buildApplication({ hasUnreadMessages: true });

    await renderOpenApplication(application);

    await waitFor(() => expect(application.hasUnreadMessages).toBe(false));
  });

  test('an unread one is pointed out above the timeline', async () => {
    await renderOpenApplication(buildApplication({ hasUnreadMessages: true }));

    expect(await screen.findByText('You have a new message.')).toBeOnTheScreen();
  });

  test('a sent message moves from the field to the thread', async () => {
    await renderOpenApplication(buildApplication());

    await sendMessage('The policy is attached.');

    expect(await screen.findByText('The policy is attached.')).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByLabelText(MESSAGE_FIELD_LABEL)).toHaveDisplayValue(''));
  });

  test('a failed send keeps the text', async () => {
    const { api } = await renderOpenApplication(buildApplication());
    api.refuseRequests('POST /messages', SERVER_ERROR);

    await sendMessage('The policy is attached.');

    expect(await screen.findByText(SERVER_ERROR.message)).toBeOnTheScreen();
    expect(screen.getByLabelText(MESSAGE_FIELD_LABEL)).toHaveDisplayValue('The policy is attached.');
  });

  test('2,001 characters cannot be sent', async () => {
    await renderOpenApplication(buildApplication());

    await typeText(MESSAGE_FIELD_LABEL, 'a'.repeat(2001));

    expect(screen.getByRole('alert')).toHaveTextContent('A message holds 2,000 characters. Remove 1.');
    expect(getButton('Send message')).toBeDisabled();
  });

  test('leaving asks before discarding unsent text', async () => {
    await renderOpenApplication(buildApplication());
    await typeText(MESSAGE_FIELD_LABEL, 'The policy is');

    await pressButton('Back');

    expect(await findHeading('Leave without saving?')).toBeOnTheScreen();
  });
});
