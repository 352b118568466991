import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useAppRuntime } from '../context/ServicesContext';
import { ignoreNotFound } from '../services/api/ApiError';
import {
  cancelApplication,
  createDraft,
  createDraftFromApplication,
  deleteDraft,
  resubmitApplication,
  reuseDocuments,
  submitApplication,
  updateDraft,
} from '../services/api/applications';
import {
  getApplicationOptions,
  getCurrentApplicationsOptions,
  getPastApplicationsOptions,
  refetchApplication,
  refreshRelatedRecords,
  storeApplication,
} from '../services/queries/applicationQueries';
import { patchQueryData, removeRecord, restartQueries } from '../services/queries/cacheUpdates';
import { queryKeys } from '../services/queries/queryKeys';
import { getDraftEditsName } from './useDraftEdits';
import { useWriteMutation } from './useWriteMutation';

export function useCurrentApplicationsQuery() {
  return useQuery(getCurrentApplicationsOptions(useAppRuntime()));
}

export function usePastApplicationsQuery() {
  return useInfiniteQuery(getPastApplicationsOptions(useAppRuntime()));
}

export function useApplicationQuery(applicationId) {
  return useQuery({ ...getApplicationOptions(useAppRuntime(), applicationId), enabled: Boolean(applicationId) });
}

/** Creates the draft when `applicationId` is absent, and updates it otherwise. */
export function useSaveDraftMutation(applicationId) {
  const runtime = useAppRuntime();
  const { httpClient, queryClient } = runtime;
  return useWriteMutation({
    mutationFn: (fields, recordId) =>
      applicationId
        ? updateDraft(httpClient, applicationId, fields)
        : createDraft(httpClient, { ...fields, id: recordId }),
    async onSuccess(application) {
      await storeApplication(runtime, application);
      restartQueries(queryClient, queryKeys.vehicleChoices(application.id));
    },
  });
}

export function useDeleteDraftMutation() {
  const runtime = useAppRuntime();
  const { httpClient, queryClient, localState, uploads } = runtime;
  return useWriteMutation({
    mutationFn: (applicationId) => deleteDraft(httpClient, applicationId).catch(ignoreNotFound),
    onSuccess(_result, applicationId) {
      const draft = queryClient.getQueryData(queryKeys.application(applicationId));
      if (draft) refreshRelatedRecords(runtime, draft);
      patchQueryData(queryClient, queryKeys.currentApplications, (rows) => removeRecord(rows, applicationId));
      queryClient.removeQueries({ queryKey: queryKeys.application(applicationId) });
      localState.setValue(getDraftEditsName(applicationId), undefined);
      uploads.cancelApplicationUploads(applicationId);
    },
  });
}

/** `sendAction(httpClient, applicationId, recordId)` resolves to an application's detail. */
function useApplicationActionMutation(sendAction) {
  const runtime = useAppRuntime();
  return useWriteMutation({
    mutationFn: (applicationId, recordId) => sendAction(runtime.httpClient, applicationId, recordId),
    onSuccess: (application) => storeApplication(runtime, application),
    onError(error, applicationId) {
      // A conflict can mean that the application has moved on, as when it was paid while being cancelled.
      if (error.status === 409) refetchApplication(runtime, applicationId);
    },
  });
}

export function useSubmitApplicationMutation() {
  return useApplicationActionMutation(submitApplication);
}

export function useResubmitApplicationMutation() {
  return useApplicationActionMutation(resubmitApplication);
}

export function useCancelApplicationMutation() {
  return useApplicationActionMutation(cancelApplication);
}

export function useApplyAgainMutation() {
  return useApplicationActionMutation(createDraftFromApplication);
}

export function useReuseDocumentsMutation() {
  return useApplicationActionMutation(reuseDocuments);
}
