/** @typedef {import('./schema').components['schemas']['Catalog']} Catalog */

/** @returns {Promise<Catalog>} */
export async function fetchCatalog(httpClient, signal) {
  const response = await httpClient.get('/catalog', { signal });
  return response.data;
}
