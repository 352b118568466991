import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useAppRuntime } from '../context/ServicesContext';
import { fetchApplicationPage } from '../services/api/applications';
import {
  approveApplication,
  fetchQueueCounts,
  rejectApplication,
  requestApplicationInfo,
} from '../services/api/review';
import { refetchApplication, storeApplication } from '../services/queries/applicationQueries';
import { getPagedOptions, restartQueries } from '../services/queries/cacheUpdates';
import { queryKeys } from '../services/queries/queryKeys';
import { useWriteMutation } from './useWriteMutation';

export function useQueueQuery({ status, minAgeDays, search }) {
  const { httpClient } = useAppRuntime();
  const filters = { status, minAgeDays: minAgeDays || undefined, search: search || undefined };
  return useInfiniteQuery({
    ...getPagedOptions(queryKeys.queueRows(filters), (cursor, signal) =>
      fetchApplicationPage(httpClient, { ...filters, cursor }, signal),
    ),
    placeholderData: keepPreviousData,
  });
}

export function useQueueCountsQuery() {
  const { httpClient } = useAppRuntime();
  return useQuery({ queryKey: queryKeys.queueCounts, queryFn: ({ signal }) => fetchQueueCounts(httpClient, signal) });
}

function useDecisionMutation(sendDecision) {
  const runtime = useAppRuntime();
  return useWriteMutation({
    mutationFn: (decision) => sendDecision(runtime.httpClient, decision),
    async onSuccess(application) {
      await storeApplication(runtime, application);
      restartQueries(runtime.queryClient, queryKeys.queue);
    },
    onError(error, { applicationId }) {
      if (error.status === 409) refetchApplication(runtime, applicationId);
    },
  });
}

export function useApproveMutation() {
  return useDecisionMutation(approveApplication);
}

export function useRejectMutation() {
  return useDecisionMutation(rejectApplication);
}

export function useRequestInfoMutation() {
  return useDecisionMutation(requestApplicationInfo);
}
