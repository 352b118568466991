import { fetchAllPages } from '../api/pagination';
import { fetchVehicle, fetchVehiclePage } from '../api/vehicles';
import { patchQueryData, upsertRecord } from './cacheUpdates';
import { queryKeys } from './queryKeys';

const VEHICLE_LIST_STALE_TIME_MS = 5 * 60_000;

function compareRegistrations(first, second) {
  return first.registration < second.registration ? -1 : 1;
}

export function getVehiclesOptions({ httpClient }) {
  return {
    queryKey: queryKeys.vehicleList,
    queryFn: ({ signal }) => fetchAllPages((cursor) => fetchVehiclePage(httpClient, { cursor }, signal)),
    staleTime: VEHICLE_LIST_STALE_TIME_MS,
  };
}

export function getVehicleChoicesOptions({ httpClient }, applicationId) {
  return {
    queryKey: queryKeys.vehicleChoices(applicationId),
    queryFn: ({ signal }) => fetchAllPages((cursor) => fetchVehiclePage(httpClient, { applicationId, cursor }, signal)),
    staleTime: 0,
  };
}

export function updateVehicleList(queryClient, vehicle) {
  patchQueryData(queryClient, queryKeys.vehicleList, (vehicles) => {
    const isInOrder = vehicles.some(
      ({ id, registration }) => id === vehicle.id && registration === vehicle.registration,
    );
    const updatedVehicles = upsertRecord(vehicles, vehicle);
    return isInOrder ? updatedVehicles : updatedVehicles.sort(compareRegistrations);
  });
}

/** Refreshes one vehicle's permit and application counts. On failure, the whole list is fetched at its next use. */
export async function refreshVehicle({ httpClient, queryClient }, vehicleId) {
  if (!queryClient.getQueryData(queryKeys.vehicleList)?.some(({ id }) => id === vehicleId)) return;
  try {
    updateVehicleList(queryClient, await fetchVehicle(httpClient, vehicleId));
  } catch {
    queryClient.invalidateQueries({ queryKey: queryKeys.vehicleList, refetchType: 'none' });
  }
}
