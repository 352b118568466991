/** @returns {Promise<boolean>} Whether the API itself answers. */
export async function isServerReachable(httpClient) {
  try {
    const response = await httpClient.get('/health');
    return response.data.status === 'ok';
  } catch {
    return false;
  }
}
