/** @typedef {import('./schema').components['schemas']['Document']} Document */

/** @returns {Promise<{ id: string, upload: { url: string, fields: Record<string, string> } }>} */
export async function createDocumentUpload(httpClient, { applicationId, kind, mime, sizeBytes }, signal) {
  const response = await httpClient.post('/documents', { applicationId, kind, mime, sizeBytes }, { signal });
  return response.data;
}

/** @returns {Promise<Document>} */
export async function confirmDocumentUpload(httpClient, documentId) {
  const response = await httpClient.post(`/documents/${documentId}/confirm`);
  return response.data;
}

/** @returns {Promise<Document & { url: string }>} */
export async function fetchDocumentLink(httpClient, documentId, signal) {
  const response = await httpClient.get(`/documents/${documentId}`, { signal });
  return response.data;
}

export async function deleteDocumentById(httpClient, documentId) {
  await httpClient.delete(`/documents/${documentId}`);
}
