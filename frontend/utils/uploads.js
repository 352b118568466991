/** Returns why unfinished `uploads` stop the operator from moving on, or null when there are none. */
export function describeUnfinishedUploads(uploads, t) {
  if (uploads.length === 0) return null;
  return t(uploads.some((upload) => upload.error) ? 'documents.uploadFailed' : 'documents.uploadInProgress');
}
