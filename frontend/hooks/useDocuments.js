import { useRoute } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { useAppRuntime } from '../context/ServicesContext';
import { ignoreNotFound } from '../services/api/ApiError';
import { deleteDocumentById, fetchDocumentLink } from '../services/api/documents';
import { capturePhoto } from '../services/photoCapture';
import { refetchApplication } from '../services/queries/applicationQueries';
import { patchQueryData, removeRecord } from '../services/queries/cacheUpdates';
import { queryKeys } from '../services/queries/queryKeys';
import { useWriteMutation } from './useWriteMutation';

// A signed link expires after 10 minutes. A mount can restart the interval, so two intervals must fit in that.
const LINK_REFRESH_INTERVAL_MS = 4 * 60_000;

export function useDocumentLinkQuery(documentId) {
  const { httpClient } = useAppRuntime();
  return useQuery({
    queryKey: queryKeys.documentLink(documentId),
    queryFn: ({ signal }) => fetchDocumentLink(httpClient, documentId, signal),
    enabled: Boolean(documentId),
    staleTime: LINK_REFRESH_INTERVAL_MS,
    refetchInterval: LINK_REFRESH_INTERVAL_MS,
    gcTime: 60_000,
  });
}

export function useDeleteDocumentMutation() {
  const runtime = useAppRuntime();
  return useWriteMutation({
    mutationFn: ({ documentId }) => deleteDocumentById(runtime.httpClient, documentId).catch(ignoreNotFound),
    async onSuccess(_result, { applicationId, documentId }) {
      patchQueryData(runtime.queryClient, queryKeys.application(applicationId), (application) => ({
        ...application,
        documents: removeRecord(application.documents, documentId),
      }));
      await refetchApplication(runtime, applicationId);
    },
  });
}

export function useDocumentUploads(applicationId) {
  const { uploads: uploadManager } = useAppRuntime();
  const allUploads = useSyncExternalStore(uploadManager.subscribe, uploadManager.getState);

  return useMemo(
    () => ({
      uploads: allUploads.filter((upload) => upload.applicationId === applicationId),
      startUpload: (kind, file) => uploadManager.startUpload(applicationId, kind, file),
      cancelUpload: uploadManager.cancelUpload,
      retryUpload: uploadManager.retryUpload,
    }),
    [allUploads, applicationId, uploadManager],
  );
}

/** `recoveredPhoto` is a photo whose capture an app restart interrupted. */
export function usePhotoCapture(applicationId) {
  const runtime = useAppRuntime();
  const { name: returnRoute } = useRoute();
  const photo = useSyncExternalStore(runtime.recoveredPhoto.subscribe, runtime.recoveredPhoto.getState);
  const clearRecoveredPhoto = useCallback(() => runtime.recoveredPhoto.setState(null), [runtime]);

  return {
    capturePhoto: (kind) => capturePhoto(runtime, { applicationId, kind, returnRoute }),
    recoveredPhoto: photo?.applicationId === applicationId ? photo : null,
    clearRecoveredPhoto,
  };
}
