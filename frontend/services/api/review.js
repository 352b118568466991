/** @typedef {import('./schema').components['schemas']['ApplicationDetail']} ApplicationDetail */

/** @returns {Promise<{ underReview: number, infoRequested: number }>} */
export async function fetchQueueCounts(httpClient, signal) {
  const response = await httpClient.get('/applications/queue-counts', { signal });
  return response.data;
}

/** @returns {Promise<ApplicationDetail>} */
export async function approveApplication(httpClient, { applicationId, expectedVersion }) {
  const response = await httpClient.post(`/applications/${applicationId}/approve`, { expectedVersion });
  return response.data;
}

/** @returns {Promise<ApplicationDetail>} */
export async function rejectApplication(httpClient, { applicationId, expectedVersion, reason }) {
  const response = await httpClient.post(`/applications/${applicationId}/reject`, { expectedVersion, reason });
  return response.data;
}

/** @returns {Promise<ApplicationDetail>} */
export async function requestApplicationInfo(httpClient, { applicationId, expectedVersion, text }) {
  const response = await httpClient.post(`/applications/${applicationId}/request-info`, { expectedVersion, text });
  return response.data;
}
