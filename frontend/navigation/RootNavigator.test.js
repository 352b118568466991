import { screen, waitFor } from '@testing-library/react-native';

import {
  buildApplicant,
  buildApplication,
  buildNotification,
  buildOperator,
  buildReviewer,
  findHeading,
  openAlert,
  pressButton,
  renderApp,
  renderOpenApplication,
  typeText,
} from '../tests/support';

const TAB_LABEL_PATTERN = /^(Home|Vehicles|Queue|Notifications|Account)$/;

test.each([
  ['an operator', ['Home', 'Vehicles', 'Notifications', 'Account'], buildOperator()],
  ['a reviewer', ['Queue', 'Notifications', 'Account'], buildReviewer()],
])('%s has the tabs %j', async (_description, expectedLabels, user) => {
  await renderApp({ records: { user } });

  const tabs = await screen.findAllByLabelText(TAB_LABEL_PATTERN);

  expect(tabs).toEqual(expectedLabels.map((label) => screen.getByLabelText(label)));
});

test('the unread count on the tab stops at 99+', async () => {
  const notifications = Array.from({ length: 100 }, () => buildNotification({ shouldAlert: false }));

  await renderApp({ records: { notifications } });

  expect(await screen.findByLabelText('Notifications, 100 unread')).toHaveTextContent(/99\+/);
});

describe('an alert for another application', () => {
  function renderReview() {
    return renderOpenApplication(buildApplication(), { records: { user: buildReviewer() } });
  }

  async function openOtherApplication(app) {
    const applicant = buildApplicant({ legalName: 'Kabelo Molefe' });
    const application = buildApplication({ status: 'cancelled', applicant });
    app.api.records.applications.push(application);
    await openAlert(app, { targetType: 'application', targetId: application.id });
    await screen.findByText(applicant.legalName);
  }

  test('keeps the text that was typed on the first', async () => {
    const app = await renderReview();
    await typeText('Message the operator', 'Please send');
    await openOtherApplication(app);

    await pressButton('Back');

    expect(await screen.findByLabelText('Message the operator')).toHaveDisplayValue('Please send');
  });

  test('is closed by an alert for the first, because a native stack cannot reorder its screens', async () => {
    const app = await renderReview();
    await openOtherApplication(app);

    await openAlert(app, { targetType: 'application', targetId: app.api.records.applications[0].id });

    await waitFor(() => expect(screen.queryByText('Kabelo Molefe', { includeHiddenElements: true })).toBeNull());
  });

  test('is not covered by a sheet that was open on the first', async () => {
    const app = await renderReview();
    await pressButton('Approve');

    await openOtherApplication(app);

    // A native modal is drawn on top even when the screen that holds it is hidden.
    expect(screen.queryByText('Approve this application?', { includeHiddenElements: true })).toBeNull();
  });

  async function returnToQueuePastTypedText() {
    const application = buildApplication({ status: 'info_requested' });
    const app = await renderApp({ records: { user: buildReviewer(), applications: [application] } });
    await findHeading('All caught up');
    await openAlert(app, { targetType: 'application', targetId: application.id });
    await typeText('Message the operator', 'Please send');
    await openOtherApplication(app);
    await pressButton('Back to the queue');
  }

  test('asks before closing the first with its typed text', async () => {
    await returnToQueuePastTypedText();

    expect(await findHeading('Leave without saving?')).toBeOnTheScreen();
  });

  test('still reaches the queue when the typed text is discarded', async () => {
    await returnToQueuePastTypedText();

    await pressButton('Discard');

    expect(await findHeading('Queue')).toBeOnTheScreen();
  });
});
