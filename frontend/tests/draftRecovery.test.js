import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildDraft,
  buildPickedFile,
  buildVehicle,
  getRelativeDate,
  pressButton,
  renderSynchronizedApp,
  restartInAirplaneMode,
  selectOption,
} from './support';

test('a choice at step 1 survives a kill before any draft exists', async () => {
  const app = await renderSynchronizedApp();
  await pressButton('New application');
  await selectOption(/Mozambique/);

  await app.restartApp();
  await pressButton('New application');

  expect(await screen.findByRole('radio', { name: /Mozambique/ })).toBeChecked();
});

test('an unsaved vehicle at step 2 survives a kill', async () => {
  const vehicles = [buildVehicle(), buildVehicle({ registration: 'CA 555 123' })];
  const draft = buildDraft({ draftStep: 2, vehicleId: null, vehicle: null, documents: [] });
  const app = await renderSynchronizedApp({ vehicles, applications: [draft] });
  await pressButton(/Draft/);
  await selectOption(/CA 555 123/);

  await app.restartApp();
  await pressButton(/Draft/);

  expect(await screen.findByRole('radio', { name: /CA 555 123/ })).toBeChecked();
});

test('an unsaved start date at step 3 survives a kill, and shows offline', async () => {
  const app = await renderSynchronizedApp({ applications: [buildDraft({ draftStep: 3 })] });
  const startDate = getRelativeDate(40);
  await pressButton(/Draft/);
  await pressButton(/Start date/);
  fireEvent(await screen.findByTestId('date-picker'), 'select', startDate);

  await restartInAirplaneMode(app);
  await pressButton(/Draft/);
  await pressButton(/Start date/);

  expect(await screen.findByTestId('date-picker')).toHaveProp('value', startDate);
});

test('a restart during the camera returns to the documents step with the photo', async () => {
  const draft = buildDraft({ draftStep: 4, documents: [], requiredDocumentKinds: ['roadworthy'] });
  const app = await renderSynchronizedApp({ applications: [draft] });
  app.services.filePickers.takePhoto.mockReturnValue(new Promise(() => {}));
  await pressButton(/Draft/);
  await pressButton(/Camera/);
  await pressButton('Open camera');
  await waitFor(() => expect(app.services.filePickers.takePhoto).toHaveBeenCalled());
  const photo = buildPickedFile({ sizeBytes: 654_321 });

  await app.restartApp(({ filePickers }) => filePickers.getPendingPhoto.mockResolvedValue(photo));
  await pressButton('Use this photo');

  await waitFor(() => expect(draft.documents).toMatchObject([{ kind: 'roadworthy', sizeBytes: 654_321 }]));
  expect(screen.getByText('Step 4 of 5')).toBeOnTheScreen();
});
