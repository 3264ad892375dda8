/** The row of a query that cannot come back empty, such as an insert with `returning()`. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("The query returned no row.");
  return row;
}
