import { convertCacheToRows, convertRowsToQueries, hasRowChanged, isRowOfQuery } from './queryRows';

/**
 * Mirrors the stored queries to encrypted storage. Unlike TanStack's persisters, it has no maximum age, saves direct
 * cache updates, splits long lists into rows, and restores in stages.
 */
export function createQueryPersister({ queryClient, encryptedStorage, isEnabled, onError }) {
  const queryCache = queryClient.getQueryCache();
  let storedRows = new Map();
  let lastSave = Promise.resolve();
  let isSaveScheduled = false;

  async function saveChangedRows() {
    isSaveScheduled = false;
    if (!isEnabled()) return;

    const previousRows = storedRows;
    const rows = new Map(convertCacheToRows(queryCache));
    const changedRows = [...rows].filter(([name, row]) => hasRowChanged(previousRows.get(name), row));
    const obsoleteNames = [...previousRows.keys()].filter((name) => !rows.has(name));

    await encryptedStorage.writeRows(changedRows);
    changedRows.forEach(([name, row]) => previousRows.set(name, row));
    if (obsoleteNames.length === 0 || !isEnabled()) return;
    await encryptedStorage.removeRows((name) => obsoleteNames.includes(name));
    obsoleteNames.forEach((name) => previousRows.delete(name));
  }

  queryCache.subscribe((event) => {
    const hasDataChanged = event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    if (!hasDataChanged || isSaveScheduled) return;
    isSaveScheduled = true;
    lastSave = lastSave.then(saveChangedRows).catch(onError);
  });

  /** Loads the queries under `restoredKeys` into the cache as stale data, unless the cache has newer data. */
  async function restoreQueries(restoredKeys) {
    const rowsAtStart = storedRows;
    const rows = await encryptedStorage.readRows((name) => restoredKeys.some((key) => isRowOfQuery(name, key)));
    if (storedRows !== rowsAtStart) return;

    rows.forEach(([name, row]) => storedRows.set(name, row));
    for (const { queryKey, data, dataUpdatedAt } of convertRowsToQueries(rows)) {
      if (queryClient.getQueryData(queryKey) !== undefined) continue;
      queryClient.setQueryData(queryKey, data, { updatedAt: dataUpdatedAt });
      queryCache.find({ queryKey }).invalidate();
    }
  }

  /** Removes every query, in memory and on disk, except those under `keptKeys`. */
  function removeQueriesExcept(keptKeys) {
    const isKeptRow = (name) => keptKeys.some((key) => isRowOfQuery(name, key));
    const keptQueries = keptKeys.flatMap((queryKey) => queryCache.findAll({ queryKey }));

    // A new map also discards the result of a restore that is still running.
    storedRows = new Map([...storedRows].filter(([name]) => isKeptRow(name)));
    queryClient.removeQueries({ predicate: (query) => !keptQueries.includes(query) });
    return encryptedStorage.removeRows((name) => !isKeptRow(name));
  }

  return { restoreQueries, removeQueriesExcept, waitForSave: () => lastSave };
}
