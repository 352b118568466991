import { HOUR_MS } from '../../utils/dates';
import { getCatalogOptions } from './accountQueries';
import { getApplicationOptions, getPastApplicationsOptions } from './applicationQueries';
import { getPastPermitsOptions } from './permitQueries';
import { queryKeys } from './queryKeys';
import { getVehiclesOptions } from './vehicleQueries';

// Below MAX_STORED_DETAIL_COUNT, which leaves room for the applications that the operator opened.
const MAX_PREFETCHED_APPLICATION_COUNT = 20;

/** Fetches what an operator may open offline without having opened it before. A failure waits for the next call. */
export async function prefetchOfflineRecords(runtime) {
  const { queryClient } = runtime;
  await Promise.allSettled([
    queryClient.query(getCatalogOptions(runtime)),
    queryClient.query({ ...getVehiclesOptions(runtime), staleTime: HOUR_MS }),
    queryClient.infiniteQuery({ ...getPastPermitsOptions(runtime), staleTime: HOUR_MS }),
    queryClient.infiniteQuery({ ...getPastApplicationsOptions(runtime), staleTime: HOUR_MS }),
  ]);
}

/** Fetches, one at a time, the details that are absent or differ from their row in `summaries`. */
export async function prefetchApplicationDetails(runtime, summaries, signal) {
  const { queryClient } = runtime;
  for (const summary of summaries.slice(0, MAX_PREFETCHED_APPLICATION_COUNT)) {
    if (signal.aborted) return;
    const detail = queryClient.getQueryData(queryKeys.application(summary.id));
    if (detail?.updatedAt === summary.updatedAt && detail.status === summary.status) continue;
    await queryClient.query({ ...getApplicationOptions(runtime, summary.id), staleTime: 0 }).catch(() => {});
  }
}
