import { ApiError } from './api/ApiError';
import { confirmDocumentUpload, createDocumentUpload } from './api/documents';
import { REQUEST_TIMEOUT_MS } from './api/httpClient';
import { refetchApplication } from './queries/applicationQueries';
import { createStore } from './store';

export const MAX_FILE_BYTE_COUNT = 10 * 1024 * 1024;
const ACCEPTED_MIME_TYPES = ['image/jpeg', 'image/png', 'application/pdf'];
// Progress counts bytes handed to the socket. On a slow link, its buffer drains long after the last event.
const FINAL_RESPONSE_TIMEOUT_MS = 90_000;

/** Runs document uploads outside the screens, so that leaving a screen does not end one. */
export function createUploadManager(runtime) {
  const { uploader, filePickers, crashReporter } = runtime.services;
  const store = createStore([]);
  let nextUploadId = 1;

  const findUpload = (uploadId) => store.getState().find(({ id }) => id === uploadId);

  function updateUpload(uploadId, changes) {
    store.setState(store.getState().map((upload) => (upload.id === uploadId ? { ...upload, ...changes } : upload)));
  }

  /** Sends the bytes. The timeout restarts at each progress event, so only a stalled transfer fails. */
  async function transferFile({ id, file, abortController }, destination) {
    let stallTimer;
    let hasStalled = false;

    function restartStallTimer(progress) {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(
        () => {
          hasStalled = true;
          abortController.abort();
        },
        progress < 1 ? REQUEST_TIMEOUT_MS : FINAL_RESPONSE_TIMEOUT_MS,
      );
    }

    restartStallTimer(0);
    try {
      await uploader.uploadFile(destination, file, {
        signal: abortController.signal,
        onProgress(progress) {
          restartStallTimer(progress);
          updateUpload(id, { progress });
        },
      });
    } catch {
      throw new ApiError({ code: hasStalled ? 'timeout' : 'upload_failed' });
    } finally {
      clearTimeout(stallTimer);
    }
  }

  async function storeFile(upload) {
    const { applicationId, kind, file, abortController } = upload;
    const { id: documentId, upload: destination } = await createDocumentUpload(
      runtime.httpClient,
      { applicationId, kind, mime: file.mime, sizeBytes: file.sizeBytes },
      abortController.signal,
    );
    await transferFile(upload, destination);
    return documentId;
  }

  function removeUpload(uploadId) {
    const upload = findUpload(uploadId);
    if (!upload) return;
    store.setState(store.getState().filter(({ id }) => id !== uploadId));
    upload.abortController.abort();
    try {
      filePickers.deleteFile(upload.file);
    } catch (error) {
      // Sign-out must continue; the file's directory is deleted at the next start.
      crashReporter.recordError(error);
    }
  }

  async function runUpload(uploadId) {
    updateUpload(uploadId, { error: null, progress: 0, abortController: new AbortController() });
    const upload = findUpload(uploadId);
    try {
      if (!ACCEPTED_MIME_TYPES.includes(upload.file.mime)) throw new ApiError({ code: 'file_type' });
      if (upload.file.sizeBytes > MAX_FILE_BYTE_COUNT) throw new ApiError({ code: 'file_too_large' });
      if (runtime.connectivity.isOffline()) throw new ApiError({ code: 'offline' });

      // After a lost confirmation, a retry confirms the same document rather than attaching a second copy.
      const documentId = upload.documentId ?? (await storeFile(upload));
      updateUpload(uploadId, { documentId, progress: 1 });
      await confirmDocumentUpload(runtime.httpClient, documentId);
      await refetchApplication(runtime, upload.applicationId);
      removeUpload(uploadId);
    } catch (error) {
      const isRefusal = error.status >= 400 && error.status < 500;
      updateUpload(uploadId, isRefusal ? { error, documentId: null } : { error });
    }
  }

  return {
    subscribe: store.subscribe,
    getState: store.getState,
    async startUpload(applicationId, kind, file) {
      if (store.getState().some((upload) => upload.file.uri === file.uri)) return;
      const id = `upload-${nextUploadId++}`;
      store.setState([...store.getState(), { id, applicationId, kind, file, progress: 0, error: null }]);
      await runUpload(id);
    },
    async retryUpload(uploadId) {
      if (findUpload(uploadId)?.error) await runUpload(uploadId);
    },
    cancelUpload: removeUpload,
    cancelApplicationUploads(applicationId) {
      store.getState().forEach((upload) => upload.applicationId === applicationId && removeUpload(upload.id));
    },
    cancelAll: () => store.getState().forEach(({ id }) => removeUpload(id)),
  };
}
