/** @typedef {import('./schema').components['schemas']['Me']} Me */
/** @typedef {import('./schema').components['schemas']['Profile']} Profile */

/** @returns {Promise<{ token: string, user: Me }>} */
export async function createSession(httpClient, { code, codeVerifier }) {
  const response = await httpClient.post('/session', { code, codeVerifier });
  return response.data;
}

export async function deleteSession(httpClient) {
  await httpClient.delete('/session');
}

/** @returns {Promise<Me>} */
export async function fetchMe(httpClient, signal) {
  const response = await httpClient.get('/me', { signal });
  return response.data;
}

export async function savePushToken(httpClient, pushToken) {
  await httpClient.put('/me/push-token', { pushToken });
}

/** @returns {Promise<Profile>} */
export async function saveProfile(httpClient, profile) {
  const response = await httpClient.put('/profile', profile);
  return response.data;
}

/** @returns {Promise<{ deletionRequestedAt: string }>} */
export async function requestDataDeletion(httpClient) {
  const response = await httpClient.post('/deletion-request');
  return response.data;
}
