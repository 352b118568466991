import axios from 'axios';

/**
 * Sends `filePart` to the bucket. This request bypasses the API client, because the bucket must not get the token.
 * It has no total timeout: the upload manager aborts it when progress stops.
 */
export async function sendPresignedPost({ url, fields }, filePart, { onProgress, signal }) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  // S3 ignores every field that follows the file.
  form.append('file', filePart);

  await axios.post(url, form, {
    signal,
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: (event) => onProgress(event.progress ?? 0),
  });
}
