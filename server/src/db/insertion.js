// Keeps a statement below PostgreSQL's 65,535 parameters, and the event loop responsive.
const BATCH_ROW_COUNT = 500;

/** Inserts any number of rows, including none. */
export async function insertRows({ db }, table, rows) {
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    await db.insert(table).values(rows.slice(index, index + BATCH_ROW_COUNT));
  }
}
