/** Returns the row of a query that cannot return any other number of rows. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, but the query returned ${rows.length}`);
  }
  return row;
}
