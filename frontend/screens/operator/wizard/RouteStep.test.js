import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildDraft,
  findHeading,
  getButton,
  getRelativeDate,
  pressButton,
  renderOpenApplication,
  selectOption,
} from '../../../tests/support';

const EMPTY_ROUTE = { entryPost: null, exitPost: null, startDate: null };

async function renderRouteStep(draftFields) {
  const app = await renderOpenApplication(buildDraft({ draftStep: 3, ...draftFields }));
  await findHeading('Where will you cross?');
  return app;
}

async function openDatePicker() {
  await pressButton(/^Start date/);
  return screen.findByTestId('date-picker');
}

test('the exit post defaults to the entry post, and the start date to today', async () => {
  const { api } = await renderRouteStep(EMPTY_ROUTE);

  await pressButton('Entry border post: Choose a post');
  await selectOption('Pioneer Gate');
  await pressButton('Continue');

  await findHeading('Add your documents');
  expect(api.records.applications[0]).toMatchObject({ exitPost: 'bw-pioneer-gate', startDate: getRelativeDate(0) });
});

test('offers only the destination country’s posts', async () => {
  await renderRouteStep({ ...EMPTY_ROUTE, country: 'MZ', countryName: 'Mozambique' });

  await pressButton('Entry border post: Choose a post');

  expect(screen.getByRole('radio')).toHaveTextContent(/Ressano Garcia/);
});

test('Continue asks for the entry post', async () => {
  await renderRouteStep(EMPTY_ROUTE);

  await pressButton('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose the entry border post.');
});

test('the date picker runs from today to 90 days ahead', async () => {
  await renderRouteStep();

  const datePicker = await openDatePicker();

  expect(datePicker.props).toMatchObject({ minimumDate: getRelativeDate(0), maximumDate: getRelativeDate(90) });
});

test('a draft whose start date has passed resumes here and asks for a new one', async () => {
  await renderRouteStep({ draftStep: 5, startDate: getRelativeDate(-1) });

  expect(screen.getByRole('alert')).toHaveTextContent('This date has passed. Choose a new one.');
});

test('opening the picker on a passed start date moves it to today', async () => {
  await renderRouteStep({ startDate: getRelativeDate(-1) });

  const datePicker = await openDatePicker();

  expect(datePicker).toHaveProp('value', getRelativeDate(0));
});

test('a refused date shows the server’s message and stays chosen', async () => {
  const { api } = await renderRouteStep();
  api.refuseRequests('PATCH /applications/:id', { fieldErrors: { startDate: ['Choose an earlier date.'] } });

  fireEvent(await openDatePicker(), 'select', '2099-03-01');
  await pressButton('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose an earlier date.');
  expect(getButton('Start date: Sun 1 Mar 2099')).toBeOnTheScreen();
});

test('a renewal’s route and start date are locked', async () => {
  await renderRouteStep({ kind: 'renewal' });

  for (const name of [/^Entry border post/, /^Exit border post/, /^Start date/]) expect(getButton(name)).toBeDisabled();
});
