import { replaceEqualDeep } from '@tanstack/react-query';

import { queryKeys } from '../queries/queryKeys';

// Android cannot read an AsyncStorage row over 2 MB. Smaller rows also limit what a corrupt one loses, and how much
// a change to one record encrypts again.
const RECORDS_PER_ROW = 100;
export const MAX_STORED_DETAIL_COUNT = 30;

/** Key prefixes of the queries that are stored. Each keeps its MAX_STORED_DETAIL_COUNT latest queries. */
export const STORED_QUERY_KEYS = [
  queryKeys.me,
  queryKeys.catalog,
  queryKeys.vehicleList,
  queryKeys.currentPermits,
  queryKeys.pastPermits,
  queryKeys.permitDetails,
  queryKeys.currentApplications,
  queryKeys.pastApplications,
  queryKeys.applicationDetails,
];

function getRowPrefix(queryKey) {
  return ['query', ...queryKey, ''].join('/');
}

export function isRowOfQuery(rowName, queryKey) {
  return rowName.startsWith(getRowPrefix(queryKey));
}

function splitData(data) {
  if (data.pages) return [{ pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }];
  if (!Array.isArray(data)) return [data];
  const rowCount = Math.max(1, Math.ceil(data.length / RECORDS_PER_ROW));
  return Array.from({ length: rowCount }, (_, index) =>
    data.slice(index * RECORDS_PER_ROW, (index + 1) * RECORDS_PER_ROW),
  );
}

function convertQueryToRows({ queryKey, state: { data, dataUpdatedAt } }) {
  return splitData(data).map((rowData, index) => [
    getRowPrefix(queryKey) + String(index).padStart(4, '0'),
    { queryKey, index, dataUpdatedAt, data: rowData },
  ]);
}

/** Returns the `[name, row]` pairs that represent the cache. A query keeps its rows after a failed refetch. */
export function convertCacheToRows(queryCache) {
  return STORED_QUERY_KEYS.flatMap((queryKey) =>
    queryCache
      .findAll({ queryKey, predicate: (query) => query.state.data !== undefined })
      .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
      .slice(0, MAX_STORED_DETAIL_COUNT)
      .flatMap(convertQueryToRows),
  );
}

/** Joins rows, given in name order, into `{queryKey, dataUpdatedAt, data}` entries. */
export function convertRowsToQueries(rows) {
  const queriesByPrefix = new Map();
  for (const [, row] of rows) {
    const prefix = getRowPrefix(row.queryKey);
    const query = queriesByPrefix.get(prefix);
    if (!query) {
      queriesByPrefix.set(prefix, { ...row });
      continue;
    }
    // An interrupted write can leave a record in two rows.
    const recordIds = new Set(query.data.map((record) => record.id));
    query.data = query.data.concat(row.data.filter((record) => !recordIds.has(record.id)));
  }
  return [...queriesByPrefix.values()];
}

/** The first row carries the query's fetch time, so the later ones are written only when their records change. */
export function hasRowChanged(storedRow, row) {
  if (!storedRow) return true;
  if (row.index === 0 && storedRow.dataUpdatedAt !== row.dataUpdatedAt) return true;
  // Structural sharing keeps the references of unchanged records, which makes this comparison shallow.
  return replaceEqualDeep(storedRow.data, row.data) !== storedRow.data;
}
