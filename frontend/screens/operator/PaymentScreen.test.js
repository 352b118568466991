import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildApplication,
  findHeading,
  getButton,
  pressButton,
  renderApp,
  renderOpenApplication,
  SERVER_ERROR,
  testQueryStates,
} from '../../tests/support';

const buildUnpaidApplication = () => buildApplication({ status: 'awaiting_payment', payments: [] });

async function renderPayment({ gatewayStatus = 'paid', configure } = {}) {
  const app = await renderOpenApplication(buildUnpaidApplication(), { records: { gatewayStatus }, configure });
  await pressButton('Pay R 1,500.00');
  return app;
}

describe('opened by the gateway’s return link', () => {
  async function renderPaymentFromLink({ configure }) {
    const application = buildApplication();
    const app = await renderApp({ records: { applications: [application] }, configure });
    await findHeading('Permits');
    await act(async () => app.services.browser.openLink(`tsela://payment?applicationId=${application.id}`));
    return app;
  }

  testQueryStates({
    routeName: 'GET /applications/:id',
    renderScreen: renderPaymentFromLink,
    loadedText: 'Payment received',
  });
});

test('waits while the gateway’s page is open', async () => {
  await renderPayment({ configure: ({ browser }) => browser.openAuthSession.mockReturnValue(new Promise(() => {})) });

  expect(await findHeading('Waiting for payment')).toBeOnTheScreen();
});

test('a paid application is under review, with its reference', async () => {
  await renderPayment();

  await findHeading('Payment received');

  expect(screen.getByText('Under review')).toBeOnTheScreen();
  expect(screen.getByText('PAY-7F3K9Q')).toBeOnTheScreen();
});

test('a failed payment leaves the application awaiting payment', async () => {
  await renderPayment({ gatewayStatus: 'failed' });

  await findHeading('Payment failed');

  expect(screen.getByText('Awaiting payment')).toBeOnTheScreen();
});

test('Retry pays after a failure', async () => {
  const { api } = await renderPayment({ gatewayStatus: 'failed' });
  await findHeading('Payment failed');

  api.records.gatewayStatus = 'paid';
  await pressButton('Retry');

  expect(await findHeading('Payment received')).toBeOnTheScreen();
});

test('Retry is disabled offline', async () => {
  const app = await renderPayment({ gatewayStatus: 'failed' });
  await findHeading('Payment failed');

  await app.setAirplaneMode(true);

  expect(screen.getByLabelText('Retry')).toBeDisabled();
});

test('"Check again" resolves a pending payment without a second attempt', async () => {
  const { api } = await renderPayment({ gatewayStatus: 'pending' });
  await findHeading('Not confirmed yet');

  api.records.gatewayStatus = 'paid';
  await pressButton('Check again');

  expect(await findHeading('Payment received')).toBeOnTheScreen();
  expect(api.getRequests('POST /applications/:id/pay')).toHaveLength(1);
});

test('an unavailable gateway shows the server’s message and offers to pay again', async () => {
  await renderPayment({
    configure: (_services, api) => api.refuseRequests('POST /applications/:id/pay', SERVER_ERROR),
  });

  expect(await screen.findByText(SERVER_ERROR.message)).toBeOnTheScreen();
  expect(getButton('Pay now')).toBeEnabled();
});

test('asks for permission to show alerts once there is a result', async () => {
  const { services } = await renderPayment({
    configure: ({ localAlerts }) => localAlerts.getPermissionStatus.mockResolvedValue('undetermined'),
  });

  await findHeading('Payment received');

  await waitFor(() => expect(services.localAlerts.requestPermission).toHaveBeenCalledTimes(1));
});
