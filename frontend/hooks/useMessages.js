import { useInfiniteQuery } from '@tanstack/react-query';

import { useAppRuntime } from '../context/ServicesContext';
import { createMessage, fetchMessagePage, markMessagesRead } from '../services/api/messages';
import { refetchApplication } from '../services/queries/applicationQueries';
import { flattenPages, getPagedOptions, patchQueryData } from '../services/queries/cacheUpdates';
import { queryKeys } from '../services/queries/queryKeys';
import { useOnlineMutation, useWriteMutation } from './useWriteMutation';

export function useMessagesQuery(applicationId) {
  const { httpClient } = useAppRuntime();
  return useInfiniteQuery(
    getPagedOptions(queryKeys.messages(applicationId), (cursor, signal) =>
      fetchMessagePage(httpClient, { applicationId, cursor }, signal),
    ),
  );
}

function prependMessage(pagedData, message) {
  // The live event may have delivered the message before the response did.
  if (flattenPages(pagedData).some(({ id }) => id === message.id)) return pagedData;
  const [firstPage, ...laterPages] = pagedData.pages;
  return { ...pagedData, pages: [{ ...firstPage, results: [message, ...firstPage.results] }, ...laterPages] };
}

export function useSendMessageMutation(applicationId) {
  const { httpClient, queryClient } = useAppRuntime();
  return useWriteMutation({
    mutationFn: (body, recordId) => createMessage(httpClient, { id: recordId, applicationId, body }),
    onSuccess: (message) =>
      patchQueryData(queryClient, queryKeys.messages(applicationId), (pagedData) => prependMessage(pagedData, message)),
  });
}

export function useMarkMessagesReadMutation() {
  const runtime = useAppRuntime();
  return useOnlineMutation({
    mutationFn: (applicationId) => markMessagesRead(runtime.httpClient, applicationId),
    async onSuccess(_result, applicationId) {
      runtime.queryClient.invalidateQueries({ queryKey: queryKeys.queue });
      runtime.queryClient.invalidateQueries({ queryKey: queryKeys.notifications });
      await refetchApplication(runtime, applicationId);
    },
  });
}
