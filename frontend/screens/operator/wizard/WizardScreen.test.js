import { screen, waitFor } from '@testing-library/react-native';

import { queryKeys } from '../../../services/queries/queryKeys';
import {
  buildApplication,
  buildDraft,
  buildVehicle,
  createAndroidBackButton,
  findHeading,
  pressButton,
  renderApp,
  renderOpenApplication,
  selectOption,
  testQueryStates,
} from '../../../tests/support';

testQueryStates({
  routeName: 'GET /applications/:id',
  renderScreen: (options) => renderOpenApplication(buildDraft(), options),
  loadedText: 'Check and pay',
});

test('five steps lead from Home to a paid application', async () => {
  const vehicle = buildVehicle();
  const { api } = await renderApp({ records: { vehicles: [vehicle] } });

  await pressButton('New application');
  await selectOption(/^Goods/);
  await selectOption('Mozambique');
  await pressButton('Continue');
  await selectOption(vehicle.registration);
  await pressButton('Continue');
  await pressButton('Entry border post: Choose a post');
  await selectOption('Ressano Garcia');
  await pressButton('Continue');
  for (const name of ['Vehicle registration', 'Roadworthy certificate', 'ID copy', 'Insurance']) {
    await pressButton(`File: ${name}`);
    await screen.findByRole('button', { name, expanded: false });
  }
  await pressButton('Continue');
  await pressButton('Submit and pay');

  expect(await findHeading('Payment received')).toBeOnTheScreen();
  expect(api.records.applications).toMatchObject([
    { permitType: 'goods', country: 'MZ', vehicleId: vehicle.id, entryPost: 'mz-ressano-garcia' },
  ]);
});

test('a draft resumes at its saved step', async () => {
  await renderOpenApplication(buildDraft({ draftStep: 4 }));

  expect(await findHeading('Step 4 of 5')).toBeOnTheScreen();
});

test('a draft that another phone submits leads to its application', async () => {
  const draft = buildDraft();
  const app = await renderOpenApplication(draft);
  await findHeading('Check and pay');

  app.api.records.applications = [buildApplication({ id: draft.id })];
  await app.emitEvent({ type: 'application.changed', applicationId: draft.id });
  await pressButton('View application');

  expect(await screen.findByText('Agency review')).toBeOnTheScreen();
});

describe('going back', () => {
  test('the header’s button opens the previous step', async () => {
    await renderOpenApplication(buildDraft({ draftStep: 4 }));
    await findHeading('Step 4 of 5');

    await pressButton('Back');

    expect(await findHeading('Step 3 of 5')).toBeOnTheScreen();
  });

  test('Android’s button opens the previous step', async () => {
    const pressAndroidBack = createAndroidBackButton();
    await renderOpenApplication(buildDraft({ draftStep: 4 }));
    await findHeading('Step 4 of 5');

    await pressAndroidBack();

    expect(await findHeading('Step 3 of 5')).toBeOnTheScreen();
  });

  test('the header’s button returns to Home while the catalog is still loading', async () => {
    const configure = (_services, api) => api.holdResponses('GET /catalog');
    const draft = buildDraft({ draftStep: 4 });
    const { runtime } = await renderOpenApplication(draft, { configure });
    await waitFor(() => expect(runtime.queryClient.getQueryData(queryKeys.application(draft.id))).toBeDefined());

    await pressButton('Back');

    expect(await findHeading('Permits')).toBeOnTheScreen();
  });

  test('Android’s button returns to Home from the first step', async () => {
    const pressAndroidBack = createAndroidBackButton();
    await renderOpenApplication(buildDraft({ draftStep: 1 }));
    await findHeading('Step 1 of 5');

    await pressAndroidBack();

    expect(await findHeading('Permits')).toBeOnTheScreen();
  });
});

describe('closing', () => {
  async function renderLeaveSheet() {
    const app = await renderOpenApplication(buildDraft({ draftStep: 3 }));
    await pressButton('Close');
    return app;
  }

  test('keeps the draft on Home', async () => {
    await renderLeaveSheet();

    await pressButton('Keep draft and close');

    expect(await screen.findByRole('button', { name: 'Draft' })).toHaveTextContent(/Step 3 of 5/);
  });

  test('can delete the draft', async () => {
    const { api } = await renderLeaveSheet();

    await pressButton('Delete draft');

    expect(await findHeading('No permits yet')).toBeOnTheScreen();
    expect(api.records.applications).toEqual([]);
  });
});
