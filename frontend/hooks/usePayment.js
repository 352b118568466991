import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAppRuntime } from '../context/ServicesContext';
import { ApiError } from '../services/api/ApiError';
import { createPayment, refreshPayment } from '../services/api/payments';
import { getApplicationOptions, refetchApplication, storeApplication } from '../services/queries/applicationQueries';

const POLL_INTERVAL_MS = 3000;

/** The result comes from the server's record alone, never from the browser or the return link. */
function getPaymentResult(application) {
  if (!application) return 'idle';
  const isUnpaid = ['draft', 'awaiting_payment', 'cancelled'].includes(application.status);
  if (!isUnpaid) return 'paid';
  const latestStatus = application.payments[0]?.status;
  if (application.status !== 'awaiting_payment' || !latestStatus) return 'idle';
  return latestStatus === 'pending' ? 'pending' : 'failed';
}

/** `phase` is idle, waiting (the gateway's page is open), checking, paid, failed or pending. */
export function usePaymentFlow(applicationId) {
  const runtime = useAppRuntime();
  const { httpClient, connectivity, services } = runtime;
  const [activity, setActivity] = useState(null);
  const [error, setError] = useState(null);
  const isBusyRef = useRef(false);
  const hasCheckedRef = useRef(false);

  const applicationQuery = useQuery({
    ...getApplicationOptions(runtime, applicationId),
    staleTime: 0,
    refetchInterval: (query) => getPaymentResult(query.state.data) === 'pending' && POLL_INTERVAL_MS,
  });
  const result = getPaymentResult(applicationQuery.data);

  async function runExclusively(initialActivity, runSteps) {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    hasCheckedRef.current = true;
    setError(null);
    setActivity(initialActivity);
    try {
      await runSteps();
    } catch (stepError) {
      setError(stepError);
      refetchApplication(runtime, applicationId);
    }
    isBusyRef.current = false;
    setActivity(null);
  }

  async function askServerForResult() {
    await storeApplication(runtime, await refreshPayment(httpClient, applicationId));
  }

  const checkPayment = () => runExclusively('checking', askServerForResult);

  const startPayment = () =>
    runExclusively('waiting', async () => {
      if (connectivity.isOffline()) throw new ApiError({ code: 'offline' });
      const { paymentUrl } = await createPayment(httpClient, applicationId, services.redirectUris.payment);
      // Android can report "dismiss" after a successful payment, so every outcome leads to the same check.
      await services.browser.openAuthSession(paymentUrl, services.redirectUris.payment);
      setActivity('checking');
      await askServerForResult();
    });

  // An attempt that is pending on arrival may have been paid while the app was closed.
  const checkOnArrival = useEffectEvent(() => hasCheckedRef.current || checkPayment());
  useEffect(() => {
    if (result === 'pending') checkOnArrival();
  }, [result]);

  return {
    application: applicationQuery.data,
    applicationQuery,
    phase: result === 'paid' ? 'paid' : (activity ?? result),
    error: result === 'paid' ? null : error,
    startPayment,
    checkPayment,
  };
}
