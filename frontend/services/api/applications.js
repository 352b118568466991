/** @typedef {import('./schema').components['schemas']['ApplicationDetail']} ApplicationDetail */
/** @typedef {import('./schema').components['schemas']['ApplicationSummary']} ApplicationSummary */

/** @returns {Promise<{ results: ApplicationSummary[], next: string | null }>} */
export async function fetchApplicationPage(httpClient, params, signal) {
  const response = await httpClient.get('/applications', { params, signal });
  return response.data;
}

/** @returns {Promise<ApplicationDetail>} */
export async function fetchApplication(httpClient, applicationId, signal) {
  const response = await httpClient.get(`/applications/${applicationId}`, { signal });
  return response.data;
}

/** @returns {Promise<ApplicationDetail>} */
export async function createDraft(httpClient, fields) {
  const response = await httpClient.post('/applications', fields);
  return response.data;
}

/** @returns {Promise<ApplicationDetail>} */
export async function updateDraft(httpClient, applicationId, fields) {
  const response = await httpClient.patch(`/applications/${applicationId}`, fields);
  return response.data;
}

export async function deleteDraft(httpClient, applicationId) {
  await httpClient.delete(`/applications/${applicationId}`);
}

/** @returns {Promise<ApplicationDetail>} */
export async function submitApplication(httpClient, applicationId) {
  const response = await httpClient.post(`/applications/${applicationId}/submit`);
  return response.data;
}

/** @returns {Promise<ApplicationDetail>} */
export async function resubmitApplication(httpClient, applicationId) {
  const response = await httpClient.post(`/applications/${applicationId}/resubmit`);
  return response.data;
}

/** @returns {Promise<ApplicationDetail>} */
export async function cancelApplication(httpClient, applicationId) {
  const response = await httpClient.post(`/applications/${applicationId}/cancel`);
  return response.data;
}

/** @returns {Promise<ApplicationDetail>} */
export async function reuseDocuments(httpClient, applicationId) {
  const response = await httpClient.post(`/applications/${applicationId}/reuse-documents`);
  return response.data;
}

/** @returns {Promise<ApplicationDetail>} */
export async function createDraftFromApplication(httpClient, applicationId, draftId) {
  const response = await httpClient.post(`/applications/${applicationId}/apply-again`, { id: draftId });
  return response.data;
}
