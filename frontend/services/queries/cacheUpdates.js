import { replaceEqualDeep } from '@tanstack/react-query';

/** Cancels the query's request, whose response may predate a known change, and fetches again if it is in use. */
export async function restartQueries(queryClient, queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Changes a query's data and keeps `dataUpdatedAt`, which the user sees as the time of the last successful fetch. */
export function patchQueryData(queryClient, queryKey, getPatchedData) {
  const state = queryClient.getQueryState(queryKey);
  if (state?.data !== undefined) {
    const patchedData = replaceEqualDeep(state.data, getPatchedData(state.data));
    if (patchedData === state.data) return;
    queryClient.setQueryData(queryKey, patchedData, { updatedAt: state.dataUpdatedAt });
    if (state.isInvalidated) queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }
  if (state?.fetchStatus === 'fetching') restartQueries(queryClient, queryKey);
}

/** Stores a write's response, which is newer than any read that is still in flight. */
export async function replaceQueryData(queryClient, queryKey, data) {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, data);
}

/** Fetches a query now, whether or not a screen uses it. Resolves to its data, or to undefined on failure. */
export async function refetchQuery(queryClient, options) {
  await queryClient.cancelQueries({ queryKey: options.queryKey });
  return queryClient.query({ ...options, staleTime: 0 }).catch(() => undefined);
}

export function upsertRecord(records, record) {
  return records.some(({ id }) => id === record.id)
    ? records.map((existing) => (existing.id === record.id ? record : existing))
    : [record, ...records];
}

export function removeRecord(records, recordId) {
  return records.filter(({ id }) => id !== recordId);
}

export function mapPagedRecords(pagedData, mapRecord) {
  return { ...pagedData, pages: pagedData.pages.map((page) => ({ ...page, results: page.results.map(mapRecord) })) };
}

export function flattenPages(pagedData) {
  return pagedData.pages.flatMap((page) => page.results);
}

/** Returns infinite-query options for a list whose pages come from `fetchPage(cursor, signal)`. */
export function getPagedOptions(queryKey, fetchPage) {
  return {
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.next,
    select: flattenPages,
  };
}
