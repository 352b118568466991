import { useQuery } from '@tanstack/react-query';

import { useAppRuntime } from '../context/ServicesContext';
import { fetchPrefs, savePrefs } from '../services/api/notifications';
import { replaceQueryData } from '../services/queries/cacheUpdates';
import { queryKeys } from '../services/queries/queryKeys';
import { useOnlineMutation } from './useWriteMutation';

export function usePrefsQuery() {
  const { httpClient } = useAppRuntime();
  return useQuery({ queryKey: queryKeys.prefs, queryFn: ({ signal }) => fetchPrefs(httpClient, signal) });
}

/** Each call is a separate choice, so none is dropped: the scope sends them in order. */
export function useSavePrefsMutation() {
  const { httpClient, queryClient } = useAppRuntime();
  return useOnlineMutation({
    scope: { id: 'prefs' },
    mutationFn: (prefs) => savePrefs(httpClient, prefs),
    onSuccess: (prefs) => replaceQueryData(queryClient, queryKeys.prefs, prefs),
  });
}
