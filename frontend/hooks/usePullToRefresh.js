import { useState } from 'react';

/** Returns a list's refresh props. The spinner follows the gesture only, never a background refetch. */
export function usePullToRefresh(...queries) {
  const [refreshing, setRefreshing] = useState(false);

  async function refetchQueries() {
    setRefreshing(true);
    await Promise.all(queries.map((query) => query.refetch()));
    setRefreshing(false);
  }

  return { refreshing, onRefresh: refetchQueries };
}
