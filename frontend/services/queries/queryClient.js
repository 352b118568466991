import { focusManager, QueryClient } from '@tanstack/react-query';

import { STORED_QUERY_KEYS } from '../storage/queryRows';

const STALE_TIME_MS = 30_000;

export function createQueryClient(connectivity) {
  // A timeout is not retried: the user has waited 15 s, and gets a Retry button. TanStack pauses a retry until the
  // app is in the foreground, which would stall the background task.
  const shouldRetry = (failureCount, error) =>
    failureCount < 1 && error.code === 'network' && !connectivity.isOffline() && focusManager.isFocused();

  const queryClient = new QueryClient({
    defaultOptions: {
      // "always" fails a request made offline. The default pauses it, and would send a write on reconnection.
      queries: { networkMode: 'always', refetchOnReconnect: true, staleTime: STALE_TIME_MS, retry: shouldRetry },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  STORED_QUERY_KEYS.forEach((queryKey) => queryClient.setQueryDefaults(queryKey, { gcTime: Infinity }));
  return queryClient;
}
