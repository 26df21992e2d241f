import { and, asc, desc, sql } from 'drizzle-orm';
import { createInvalidInputError } from '../errors.js';

// Stored text never contains U+0000.
const CURSOR_SEPARATOR = '\0';

function encodeCursor(row, fieldNames) {
  const values = fieldNames.map(name => row[name].toJSON?.() ?? row[name]);
  return Buffer.from(values.join(CURSOR_SEPARATOR)).toString('base64url');
}

function buildCursorFilter(cursor, columns, descending) {
  const values = Buffer.from(cursor, 'base64url').toString().split(CURSOR_SEPARATOR);
  if (values.length !== columns.length) {
    throw createInvalidCursorError();
  }
  return descending ? sql`${columns} < ${values}` : sql`${columns} > ${values}`;
}

function createInvalidCursorError() {
  return createInvalidInputError([{ field: 'cursor', message: 'Expected a nextCursor value' }]);
}

/**
 * Completes the select `query` with keyset pagination, and returns `{ items, nextCursor }`.
 * `sortKey` maps selected field names to non-null columns that together identify a row.
 */
export async function selectPage(query, { where, sortKey, descending = false, page }) {
  const columns = Object.values(sortKey);
  const rows = await query
    .where(
      and(where, page.cursor ? buildCursorFilter(page.cursor, columns, descending) : undefined),
    )
    .orderBy(...columns.map(descending ? desc : asc))
    .limit(page.limit + 1)
    .catch(error => {
      // SQLSTATE class 22: a cursor value does not have its column's type.
      throw page.cursor && error.cause?.code?.startsWith('22') ? createInvalidCursorError() : error;
    });

  const items = rows.slice(0, page.limit);
  const hasNextPage = rows.length > page.limit;
  return {
    items,
    nextCursor: hasNextPage ? encodeCursor(items.at(-1), Object.keys(sortKey)) : null,
  };
}
