import { buildDraft } from '../../dev/fakeApi/records';
import { buildPickedFile } from '../tests/support/fakeServices';
import { createRunningPhone } from '../tests/support/testPhone';
import { MAX_FILE_BYTE_COUNT } from './uploadManager';

let draft;
let api;
let services;
let uploads;

beforeEach(async () => {
  draft = buildDraft({ documents: [] });
  const phone = await createRunningPhone({ applications: [draft] });
  ({ api, services } = phone);
  uploads = phone.runtime.uploads;
});

const startUpload = (file = buildPickedFile()) => uploads.startUpload(draft.id, 'insurance', file);

/** Starts an upload whose transfer the test drives, on fake timers. */
function startManualTransfer() {
  return new Promise((resolveTransfer) => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    services.uploader.uploadFile.mockImplementationOnce(
      (_destination, _file, { onProgress, signal }) =>
        new Promise((finishTransfer, failTransfer) => {
          signal.addEventListener('abort', failTransfer);
          resolveTransfer({ onProgress, signal, finishTransfer, completion });
        }),
    );
    const completion = startUpload();
  });
}

test('an upload attaches the document and deletes the picked file', async () => {
  const file = buildPickedFile();

  await startUpload(file);

  expect(draft.documents).toMatchObject([{ kind: 'insurance', sizeBytes: file.sizeBytes }]);
  expect(services.filePickers.deleteFile).toHaveBeenCalledWith(file);
});

test('an upload reports its progress', async () => {
  const { onProgress } = await startManualTransfer();

  onProgress(0.4);

  expect(uploads.getState()).toMatchObject([{ progress: 0.4, error: null }]);
});

test('a slow upload that keeps progressing outlasts the 15 s timeout', async () => {
  const { onProgress, finishTransfer, completion } = await startManualTransfer();

  for (const progress of [0.2, 0.4, 0.6, 0.8, 1]) {
    await jest.advanceTimersByTimeAsync(14_000);
    onProgress(progress);
  }
  finishTransfer();
  await completion;

  expect(draft.documents).toHaveLength(1);
});

test('an upload that stalls for 15 s times out', async () => {
  const { onProgress, completion } = await startManualTransfer();
  onProgress(0.2);

  await jest.advanceTimersByTimeAsync(15_000);
  await completion;

  expect(uploads.getState()).toMatchObject([{ error: { code: 'timeout' } }]);
});

test('cancelling aborts the transfer and attaches nothing', async () => {
  const { signal, completion } = await startManualTransfer();

  uploads.cancelUpload(uploads.getState()[0].id);
  await completion;

  expect(signal.aborted).toBe(true);
  expect([uploads.getState(), draft.documents]).toEqual([[], []]);
});

test('a failed upload keeps its file, and succeeds on retry', async () => {
  services.uploader.uploadFile.mockRejectedValueOnce(new Error('Network Error'));
  await startUpload();
  expect(services.filePickers.deleteFile).not.toHaveBeenCalled();

  await uploads.retryUpload(uploads.getState()[0].id);

  expect(draft.documents).toHaveLength(1);
});

test('a retry after a lost confirmation attaches no second copy', async () => {
  api.dropNextResponse('POST /documents/:id/confirm');
  await startUpload();

  await uploads.retryUpload(uploads.getState()[0].id);

  expect([uploads.getState().length, draft.documents.length]).toEqual([0, 1]);
});

test.each([
  ['file_too_large', { sizeBytes: MAX_FILE_BYTE_COUNT + 1 }],
  ['file_type', { mime: 'image/gif' }],
])('a file is refused with %s before any request', async (expectedCode, fileFields) => {
  await startUpload(buildPickedFile(fileFields));

  expect(uploads.getState()).toMatchObject([{ error: { code: expectedCode } }]);
  expect(api.requests).toEqual([]);
});
