import { screen } from '@testing-library/react-native';

import { buildOperator, buildReviewer, findHeading, getButton, pressButton, renderApp } from '../../tests/support';

test.each([
  ['a new operator', 'Tell us who you are', buildOperator({ profile: null })],
  ['an operator with a profile', 'Permits', buildOperator()],
  ['a reviewer', 'Queue', buildReviewer()],
])('leads %s to "%s"', async (_description, expectedHeading, user) => {
  await renderApp({ isSignedIn: false, records: { user } });

  await pressButton('Sign in');

  expect(await findHeading(expectedHeading)).toBeOnTheScreen();
});

test('the button is busy while the session is created', async () => {
  const { api } = await renderApp({ isSignedIn: false });
  api.holdResponses('POST /session');

  await pressButton('Sign in');

  expect(await screen.findByRole('button', { name: 'Sign in', busy: true })).toBeDisabled();
});

test('a refusal shows the server’s message and allows another attempt', async () => {
  const { api } = await renderApp({ isSignedIn: false });
  api.refuseRequests('POST /session', { message: 'This sign-in has expired.' });

  await pressButton('Sign in');

  expect(await screen.findByText('This sign-in has expired.')).toBeOnTheScreen();
  expect(getButton('Sign in')).toBeEnabled();
});
