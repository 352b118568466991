import { screen } from '@testing-library/react-native';

import { buildReviewer, pressButton, pressSheetButton, renderApp, testQueryStates } from '../../tests/support';

const renderColdStart = ({ configure }) => renderApp({ records: { user: buildReviewer() }, configure });

testQueryStates({ routeName: 'GET /me', renderScreen: renderColdStart, loadedText: 'All caught up' });

test('an account that does not load can be signed out', async () => {
  await renderColdStart({ configure: (_services, api) => api.holdResponses('GET /me') });

  await pressButton('Sign out');
  await pressSheetButton('Sign out?', 'Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
