import { screen } from '@testing-library/react-native';

import {
  buildApplication,
  findHeading,
  getButton,
  pressButton,
  renderOpenApplication,
  selectOption,
} from '../../tests/support';

async function renderChangedRoute() {
  const app = await renderOpenApplication(buildApplication({ status: 'info_requested', infoRequest: 'Wrong post.' }));
  await pressButton('Correct vehicle or route');
  await pressButton('Route and start date');
  await pressButton('Exit border post: Tlokweng');
  await selectOption('Pioneer Gate');
  return app;
}

test('the previous screen shows the saved route', async () => {
  await renderChangedRoute();

  await pressButton('Save route');

  expect(await screen.findByText('Tlokweng in, Pioneer Gate out')).toBeOnTheScreen();
});

test('a refused field shows the server’s message and keeps the choice', async () => {
  const { api } = await renderChangedRoute();
  api.refuseRequests('PATCH /applications/:id', { fieldErrors: { exitPost: ['This post is closed.'] } });

  await pressButton('Save route');

  expect(await screen.findByRole('alert')).toHaveTextContent('This post is closed.');
  expect(getButton('Exit border post: Pioneer Gate')).toBeOnTheScreen();
});

test('leaving asks before discarding the change', async () => {
  await renderChangedRoute();

  await pressButton('Back');

  expect(await findHeading('Leave without saving?')).toBeOnTheScreen();
});
