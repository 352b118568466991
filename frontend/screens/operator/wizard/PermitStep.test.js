import { screen } from '@testing-library/react-native';

import {
  buildDraft,
  findHeading,
  getButton,
  pressButton,
  renderApp,
  renderOpenApplication,
  selectOption,
  testQueryStates,
} from '../../../tests/support';

async function renderPermitStep(options) {
  const app = await renderApp(options);
  await pressButton('New application');
  return app;
}

async function continueWithTouristPermit() {
  await selectOption(/^Tourist/);
  await selectOption('Botswana');
  await pressButton('Continue');
}

testQueryStates({ routeName: 'GET /catalog', renderScreen: renderPermitStep, loadedText: 'What will you carry?' });

test('shows the catalog’s fee for each permit type', async () => {
  await renderPermitStep();

  expect(await screen.findByRole('radio', { name: 'Passenger · R 1,200.00' })).toBeOnTheScreen();
});

test('Continue creates the draft and opens the vehicle step', async () => {
  const { api } = await renderPermitStep();

  await continueWithTouristPermit();

  expect(await findHeading('Which vehicle?')).toBeOnTheScreen();
  expect(api.records.applications).toMatchObject([{ permitType: 'tourist', country: 'BW', draftStep: 2 }]);
});

test('Continue names the missing choice', async () => {
  await renderPermitStep();

  await selectOption(/^Goods/);
  await pressButton('Continue');

  expect(await screen.findByText('Choose the destination country.')).toBeOnTheScreen();
});

test('a refusal shows the server’s message and keeps the choices', async () => {
  const { api } = await renderPermitStep();
  api.refuseRequests('POST /applications', { fieldErrors: { country: ['Permits for Botswana are suspended.'] } });

  await continueWithTouristPermit();

  expect(await screen.findByText('Permits for Botswana are suspended.')).toBeOnTheScreen();
  expect(screen.getAllByRole('radio', { checked: true })).toHaveLength(2);
});

test('Continue is disabled offline', async () => {
  const app = await renderPermitStep();
  await findHeading('What will you carry?');

  await app.setAirplaneMode(true);

  expect(getButton('Continue')).toBeDisabled();
});

test('a renewal offers no other type or country', async () => {
  await renderOpenApplication(buildDraft({ kind: 'renewal', draftStep: 1 }));

  await findHeading('What will you carry?');

  expect(screen.getAllByRole('radio', { checked: true, disabled: true })).toHaveLength(2);
  expect(screen.queryByRole('radio', { checked: false })).toBeNull();
});
