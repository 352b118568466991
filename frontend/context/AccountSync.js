import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { recoverInterruptedPhoto } from '../services/photoCapture';
import { startLiveUpdates } from '../services/push/liveUpdates';
import { getCurrentApplicationsOptions } from '../services/queries/applicationQueries';
import { getCurrentPermitsOptions } from '../services/queries/permitQueries';
import { prefetchApplicationDetails, prefetchOfflineRecords } from '../services/queries/prefetching';
import { useAppRuntime } from './ServicesContext';

/** Keeps the operator's offline copy complete, whichever screen is open. */
function OfflineCopySync() {
  const runtime = useAppRuntime();
  const [isCacheRestored, setIsCacheRestored] = useState(false);

  // These observers refetch both lists on every return to the foreground and on reconnection.
  const { isFetchedAfterMount, isSuccess, dataUpdatedAt } = useQuery(getCurrentPermitsOptions(runtime));
  const { data: summaries } = useQuery(getCurrentApplicationsOptions(runtime));
  // The permits have the connection to themselves first; a successful fetch also proves that the server answers.
  const permitsFetchedAt = isCacheRestored && isFetchedAfterMount && isSuccess ? dataUpdatedAt : null;

  useEffect(() => {
    runtime.session.restoreDeferredQueries().then(() => setIsCacheRestored(true));
    recoverInterruptedPhoto(runtime).catch(runtime.services.crashReporter.recordError);
  }, [runtime]);

  useEffect(() => {
    if (permitsFetchedAt) prefetchOfflineRecords(runtime);
  }, [runtime, permitsFetchedAt]);

  useEffect(() => {
    if (!permitsFetchedAt || !summaries) return undefined;
    const abortController = new AbortController();
    prefetchApplicationDetails(runtime, summaries, abortController.signal);
    return () => abortController.abort();
  }, [runtime, permitsFetchedAt, summaries]);

  return null;
}

/** Runs the work that lasts as long as a session. It draws nothing. */
export function AccountSync({ isOperator, hasProfile }) {
  const runtime = useAppRuntime();

  useEffect(() => startLiveUpdates(runtime), [runtime]);

  return isOperator && hasProfile ? <OfflineCopySync /> : null;
}
