import { act, renderHook } from '@testing-library/react-native';

import { buildApplication } from '../../dev/fakeApi/records';
import { ServicesProvider } from '../context/ServicesContext';
import { createRunningPhone } from '../tests/support/testPhone';
import { usePaymentFlow } from './usePayment';

test('a double tap on Pay sends one request', async () => {
  const application = buildApplication({ status: 'awaiting_payment', payments: [] });
  const { api, services } = await createRunningPhone({ applications: [application] });
  const hook = renderHook(() => usePaymentFlow(application.id), {
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });

  await act(() => Promise.all([hook.result.current.startPayment(), hook.result.current.startPayment()]));

  expect(api.getRequests('POST /applications/:id/pay')).toHaveLength(1);
});
