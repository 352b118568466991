import { fetchApplication, fetchApplicationPage } from '../api/applications';
import { fetchAllPages } from '../api/pagination';
import {
  getPagedOptions,
  mapPagedRecords,
  patchQueryData,
  refetchQuery,
  removeRecord,
  replaceQueryData,
  upsertRecord,
} from './cacheUpdates';
import { getPermitOptions, updatePermitList } from './permitQueries';
import { queryKeys } from './queryKeys';
import { refreshVehicle } from './vehicleQueries';

const CURRENT_STATUSES = ['draft', 'awaiting_payment', 'under_review', 'info_requested'];
const SUMMARY_FIELDS = [
  'id',
  'kind',
  'status',
  'permitType',
  'country',
  'countryName',
  'registration',
  'businessName',
  'draftStep',
  'submittedAt',
  'updatedAt',
  'permitId',
  'hasUnreadMessages',
  'renewedPermitValidTo',
];

/** Refreshes the records whose derived fields follow an application's status. */
export function refreshRelatedRecords(runtime, { vehicleId, renewsPermitId }) {
  refreshVehicle(runtime, vehicleId);
  if (renewsPermitId) refetchQuery(runtime.queryClient, getPermitOptions(runtime, renewsPermitId));
}

/** Copies a fetched application into the operator's lists, so that a change needs no list request. */
function updateApplicationLists(runtime, application) {
  const { queryClient, session } = runtime;
  if (!session.isOperator()) return;

  const summary = Object.fromEntries(SUMMARY_FIELDS.map((field) => [field, application[field]]));
  const isCurrent = CURRENT_STATUSES.includes(application.status);
  const previousSummary = queryClient.getQueryData(queryKeys.currentApplications)?.find(({ id }) => id === summary.id);

  patchQueryData(queryClient, queryKeys.currentApplications, (summaries) =>
    isCurrent ? upsertRecord(summaries, summary) : removeRecord(summaries, summary.id),
  );
  if (application.permit) updatePermitList(queryClient, application.permit);

  if (!isCurrent && previousSummary) {
    queryClient.invalidateQueries({ queryKey: queryKeys.pastApplications });
  } else if (!isCurrent) {
    patchQueryData(queryClient, queryKeys.pastApplications, (pagedData) =>
      mapPagedRecords(pagedData, (row) => (row.id === summary.id ? summary : row)),
    );
  }

  const hasStatusChanged = previousSummary ? previousSummary.status !== summary.status : isCurrent;
  if (hasStatusChanged) refreshRelatedRecords(runtime, application);
}

export async function storeApplication(runtime, application) {
  await replaceQueryData(runtime.queryClient, queryKeys.application(application.id), application);
  updateApplicationLists(runtime, application);
}

export function getApplicationOptions(runtime, applicationId) {
  return {
    queryKey: queryKeys.application(applicationId),
    async queryFn({ signal }) {
      const application = await fetchApplication(runtime.httpClient, applicationId, signal);
      updateApplicationLists(runtime, application);
      return application;
    },
  };
}

export function refetchApplication(runtime, applicationId) {
  return refetchQuery(runtime.queryClient, getApplicationOptions(runtime, applicationId));
}

export function getCurrentApplicationsOptions({ httpClient }) {
  return {
    queryKey: queryKeys.currentApplications,
    queryFn: ({ signal }) =>
      fetchAllPages((cursor) => fetchApplicationPage(httpClient, { scope: 'current', cursor }, signal)),
  };
}

export function getPastApplicationsOptions({ httpClient }) {
  return getPagedOptions(queryKeys.pastApplications, (cursor, signal) =>
    fetchApplicationPage(httpClient, { scope: 'past', cursor }, signal),
  );
}
