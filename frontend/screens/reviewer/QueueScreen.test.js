import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildApplication,
  buildReviewer,
  findHeading,
  getRelativeDate,
  pressButton,
  renderApp,
  selectOption,
  testQueryStates,
  typeText,
} from '../../tests/support';
import { DAY_MS } from '../../utils/dates';

const SEARCH_FIELD_LABEL = 'Business, plate or permit';

async function renderQueue({ applications = [], configure } = {}) {
  const app = await renderApp({ records: { user: buildReviewer(), applications }, configure });
  await findHeading('Queue');
  return app;
}

const findRow = (businessName) => screen.findByRole('button', { name: businessName });

testQueryStates({ routeName: 'GET /applications', renderScreen: renderQueue, loadedText: 'All caught up' });

test('a row has the business, registration, type, country and age', async () => {
  const submittedAt = new Date(Date.now() - 4.5 * DAY_MS).toISOString();

  await renderQueue({ applications: [buildApplication({ submittedAt })] });

  expect(await findRow('Dlamini Haulage')).toHaveTextContent(/LM 21 ZX GP · Goods · BW.*4 d/);
});

test.each([
  ['New message', { hasUnreadMessages: true }],
  ['Renewal, 5 days left', { kind: 'renewal', renewedPermitValidTo: getRelativeDate(5) }],
])('a row is marked "%s"', async (expectedText, overrides) => {
  await renderQueue({ applications: [buildApplication(overrides)] });

  expect(await findRow('Dlamini Haulage')).toHaveTextContent(expectedText, { exact: false });
});

test('the status filter replaces the rows', async () => {
  await renderQueue({
    applications: [buildApplication(), buildApplication({ status: 'info_requested', businessName: 'Molefe Tours' })],
  });

  await selectOption('Info requested 1');

  expect(await findRow('Molefe Tours')).toBeOnTheScreen();
  expect(screen.queryByText('Dlamini Haulage')).toBeNull();
});

test('the age filter is sent to the server', async () => {
  const { api } = await renderQueue();

  await selectOption('3+ days');

  await waitFor(() => expect(api.getRequests('GET /applications').at(-1).query.minAgeDays).toBe('3'));
});

test('a search without a match can be widened to all statuses', async () => {
  await renderQueue({ applications: [buildApplication({ status: 'rejected', businessName: 'Molefe Tours' })] });

  await typeText(SEARCH_FIELD_LABEL, 'molefe');
  await pressButton('Search all statuses');

  expect(await findRow('Molefe Tours')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  const { api } = await renderQueue({ applications: Array.from({ length: 51 }, () => buildApplication()) });
  const [firstRow] = await screen.findAllByText('Dlamini Haulage');

  fireEvent(firstRow, 'endReached');

  await waitFor(() => expect(api.getRequests('GET /applications').at(-1).query.cursor).toBe('50'));
});
