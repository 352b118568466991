import { screen } from '@testing-library/react-native';

import {
  buildApplication,
  buildDraft,
  buildPermit,
  findHeading,
  pressButton,
  renderApp,
  testQueryStates,
} from '../../tests/support';

/** Opens the list from the shortcut that Home shows to a fleet. */
async function renderApplicationList({ applications = [], configure } = {}) {
  const permits = Array.from({ length: 4 }, () => buildPermit());
  const app = await renderApp({ records: { permits, applications }, configure });
  await pressButton('Applications');
  return app;
}

testQueryStates({
  routeName: 'GET /applications',
  renderScreen: renderApplicationList,
  loadedText: 'No applications yet',
});

test('lists those that need action, then open ones, then decided ones', async () => {
  await renderApplicationList({
    applications: [buildApplication({ status: 'cancelled' }), buildApplication(), buildDraft()],
  });

  await screen.findByText('Cancelled');

  const statusChips = screen.getAllByText(/^(Draft|Under review|Cancelled)$/);
  expect(statusChips.map((chip) => chip.props.children)).toEqual(['Draft', 'Under review', 'Cancelled']);
});

test('a row opens its application', async () => {
  await renderApplicationList({ applications: [buildApplication()] });

  await pressButton('Under review');

  expect(await findHeading('Application')).toBeOnTheScreen();
});
