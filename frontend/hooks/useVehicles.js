import { useQuery } from '@tanstack/react-query';

import { useAppRuntime } from '../context/ServicesContext';
import { ignoreNotFound } from '../services/api/ApiError';
import { createVehicle, deleteVehicleById, updateVehicleById } from '../services/api/vehicles';
import { patchQueryData, removeRecord, restartQueries } from '../services/queries/cacheUpdates';
import { queryKeys } from '../services/queries/queryKeys';
import { getVehicleChoicesOptions, getVehiclesOptions, updateVehicleList } from '../services/queries/vehicleQueries';
import { useWriteMutation } from './useWriteMutation';

export function useVehiclesQuery() {
  return useQuery(getVehiclesOptions(useAppRuntime()));
}

/** Returns every vehicle with its `unavailableReason` for the application. */
export function useVehicleChoicesQuery(applicationId) {
  return useQuery({ ...getVehicleChoicesOptions(useAppRuntime(), applicationId), enabled: Boolean(applicationId) });
}

/** A draft shows its vehicle's live details. */
function refreshVehicleReferences(queryClient) {
  restartQueries(queryClient, queryKeys.allVehicleChoices);
  restartQueries(queryClient, queryKeys.applicationDetails);
  restartQueries(queryClient, queryKeys.currentApplications);
}

export function useSaveVehicleMutation(vehicleId) {
  const { httpClient, queryClient } = useAppRuntime();
  return useWriteMutation({
    mutationFn: (fields, recordId) =>
      vehicleId
        ? updateVehicleById(httpClient, vehicleId, fields)
        : createVehicle(httpClient, { ...fields, id: recordId }),
    onSuccess(vehicle) {
      updateVehicleList(queryClient, vehicle);
      refreshVehicleReferences(queryClient);
    },
  });
}

export function useDeleteVehicleMutation() {
  const { httpClient, queryClient } = useAppRuntime();
  return useWriteMutation({
    mutationFn: (vehicleId) => deleteVehicleById(httpClient, vehicleId).catch(ignoreNotFound),
    onSuccess(_result, vehicleId) {
      patchQueryData(queryClient, queryKeys.vehicleList, (vehicles) => removeRecord(vehicles, vehicleId));
      refreshVehicleReferences(queryClient);
    },
  });
}
