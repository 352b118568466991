const PAGE_SIZE = 50;

export class RecordNotFoundError extends Error {}

export function findRecord(records, recordId) {
  const record = records.find(({ id }) => id === recordId);
  if (!record) throw new RecordNotFoundError(`No record has id ${recordId}`);
  return record;
}

/** Adds `record` at the front, unless its id is already there. Returns the stored record. */
export function insertRecord(records, record) {
  const existingRecord = records.find(({ id }) => id === record.id);
  if (!existingRecord) records.unshift(record);
  return existingRecord ?? record;
}

export function deleteRecord(records, recordId) {
  records.splice(records.indexOf(findRecord(records, recordId)), 1);
}

export function getPage(records, { cursor }) {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + PAGE_SIZE;
  return { results: records.slice(startIndex, endIndex), next: endIndex < records.length ? String(endIndex) : null };
}
