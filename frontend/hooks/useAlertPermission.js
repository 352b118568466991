import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAppRuntime } from '../context/ServicesContext';
import { replaceQueryData } from '../services/queries/cacheUpdates';
import { queryKeys } from '../services/queries/queryKeys';

/**
 * `status` is granted, denied or undetermined, or undefined until it has been read. It is read again when the user
 * returns from the system settings.
 */
export function useAlertPermission() {
  const { queryClient, services } = useAppRuntime();
  const { localAlerts, crashReporter } = services;
  const { data: status } = useQuery({
    queryKey: queryKeys.alertPermission,
    queryFn: () => localAlerts.getPermissionStatus(),
    staleTime: 0,
  });

  const requestPermission = useCallback(
    () =>
      localAlerts
        .requestPermission()
        .then((newStatus) => replaceQueryData(queryClient, queryKeys.alertPermission, newStatus))
        .catch(crashReporter.recordError),
    [localAlerts, queryClient, crashReporter],
  );

  return { status, requestPermission, openSettings: () => localAlerts.openSettings() };
}
