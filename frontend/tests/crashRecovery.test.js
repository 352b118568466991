import { screen } from '@testing-library/react-native';

import { buildDraft, pressButton, renderSynchronizedApp } from './support';

async function crashWhileRendering() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderSynchronizedApp({ applications: [buildDraft({ draftStep: 3 })] });
  app.services.DatePicker = () => {
    throw new TypeError('Native view is missing');
  };
  await pressButton(/Draft/);
  await pressButton(/Start date/);
  await screen.findByText('Tsela hit a problem');
  return app;
}

test('a render error is reported', async () => {
  const app = await crashWhileRendering();

  expect(app.services.crashReporter.recordError).toHaveBeenCalledWith(expect.any(TypeError));
});

test('the recovery screen restarts the app on Home', async () => {
  await crashWhileRendering();

  await pressButton('Restart Tsela');

  expect(await screen.findByRole('button', { name: 'New application' })).toBeOnTheScreen();
});
