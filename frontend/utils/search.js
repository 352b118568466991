function toSearchKey(text) {
  return text.toUpperCase().replace(/[\s\-–]/g, '');
}

/** Keeps the records in which one of `fieldNames` contains `searchText`, ignoring case, spaces and hyphens. */
export function filterBySearch(records, fieldNames, searchText) {
  const searchKey = toSearchKey(searchText);
  if (!searchKey) return records;
  return records.filter((record) => fieldNames.some((name) => toSearchKey(record[name] ?? '').includes(searchKey)));
}
