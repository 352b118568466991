/** @typedef {import('./schema').components['schemas']['Message']} Message */

/** @returns {Promise<{ results: Message[], next: string | null }>} */
export async function fetchMessagePage(httpClient, params, signal) {
  const response = await httpClient.get('/messages', { params, signal });
  return response.data;
}

/** @returns {Promise<Message>} */
export async function createMessage(httpClient, { id, applicationId, body }) {
  const response = await httpClient.post('/messages', { id, applicationId, body });
  return response.data;
}

export async function markMessagesRead(httpClient, applicationId) {
  await httpClient.post('/messages/read', { applicationId });
}
