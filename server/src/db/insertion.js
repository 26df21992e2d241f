import { splitIntoBatches } from '@hourwell/domain/collections';

// Keeps a statement below PostgreSQL's 65,535 parameters, and the event loop responsive.
const BATCH_ROW_COUNT = 500;

/** Inserts any number of rows, including none. */
export async function insertRows({ db }, table, rows) {
  for (const batch of splitIntoBatches(rows, BATCH_ROW_COUNT)) {
    await db.insert(table).values(batch);
  }
}
