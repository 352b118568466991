/** Follows the cursor of `fetchPage(cursor)` to the last page, and returns every record. */
export async function fetchAllPages(fetchPage) {
  const records = [];
  let cursor;
  do {
    const page = await fetchPage(cursor);
    records.push(...page.results);
    cursor = page.next;
  } while (cursor);
  return records;
}
