import { screen } from '@testing-library/react-native';

import {
  buildDraft,
  findHeading,
  getButton,
  pressButton,
  renderOpenApplication,
  selectOption,
} from '../../../tests/support';

async function renderReviewStep(draftFields) {
  const app = await renderOpenApplication(buildDraft(draftFields));
  await findHeading('Check and pay');
  return app;
}

test('shows the choices and the server’s fee', async () => {
  await renderReviewStep({ feeCents: 162_500 });

  for (const text of ['Goods permit', 'LM 21 ZX GP', 'Tlokweng in and out', '4 documents', 'R 1,625.00']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a change returns straight to the review', async () => {
  await renderReviewStep();

  await pressButton('Change route');
  await pressButton('Exit border post: Tlokweng');
  await selectOption('Pioneer Gate');
  await pressButton('Continue');

  expect(await screen.findByText('Tlokweng in, Pioneer Gate out')).toBeOnTheScreen();
});

test('a renewal can change only its vehicle and documents', async () => {
  await renderReviewStep({ kind: 'renewal' });

  const changeButtons = screen.getAllByRole('button', { name: 'Change' });

  expect(changeButtons).toEqual([getButton('Change vehicle'), getButton('Change documents')]);
});

test('"Done" after paying returns to Home, not to the wizard', async () => {
  await renderReviewStep();

  await pressButton('Submit and pay');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Botswana' })).toHaveTextContent(/Under review/);
});

test('a duplicate is blocked with the server’s message', async () => {
  const { api, services } = await renderReviewStep();
  const message = 'This vehicle already has a permit or open application';
  api.refuseRequests('POST /applications/:id/submit', { status: 409, code: 'duplicate_application', message });

  await pressButton('Submit and pay');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(services.browser.openAuthSession).not.toHaveBeenCalled();
});

test('every refused field is shown', async () => {
  const { api } = await renderReviewStep();
  const fieldErrors = { vehicleId: ['The GVM is too low.'], entryPost: ['This post is closed.'] };
  api.refuseRequests('POST /applications/:id/submit', { fieldErrors });

  await pressButton('Submit and pay');

  expect(await screen.findByText('The GVM is too low. This post is closed.')).toBeOnTheScreen();
});

test('submitting is disabled offline', async () => {
  const app = await renderReviewStep();

  await app.setAirplaneMode(true);

  expect(getButton('Submit and pay')).toBeDisabled();
});
