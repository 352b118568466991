/** @typedef {import('./schema').components['schemas']['Vehicle']} Vehicle */

/** @returns {Promise<{ results: Vehicle[], next: string | null }>} */
export async function fetchVehiclePage(httpClient, params, signal) {
  const response = await httpClient.get('/vehicles', { params, signal });
  return response.data;
}

/** @returns {Promise<Vehicle>} */
export async function fetchVehicle(httpClient, vehicleId) {
  const response = await httpClient.get(`/vehicles/${vehicleId}`);
  return response.data;
}

/** @returns {Promise<Vehicle>} */
export async function createVehicle(httpClient, fields) {
  const response = await httpClient.post('/vehicles', fields);
  return response.data;
}

/** @returns {Promise<Vehicle>} */
export async function updateVehicleById(httpClient, vehicleId, fields) {
  const response = await httpClient.put(`/vehicles/${vehicleId}`, fields);
  return response.data;
}

export async function deleteVehicleById(httpClient, vehicleId) {
  await httpClient.delete(`/vehicles/${vehicleId}`);
}
