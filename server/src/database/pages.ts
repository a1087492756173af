export const PAGE_SIZE = 25;

/** One page of a keyset-paged list. `nextCursor` is null on the last page. */
export interface Page<Row> {
  rows: Row[];
  nextCursor: string | null;
}

/** @param rows The result of a query limited to `PAGE_SIZE + 1` rows. */
export function toPage<Row>(rows: Row[], getCursor: (row: Row) => string): Page<Row> {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { rows: rows.slice(0, PAGE_SIZE), nextCursor: lastRow ? getCursor(lastRow) : null };
}
