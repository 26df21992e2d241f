import { sql } from 'drizzle-orm';

/** Like `inArray`, with one array parameter, so `values` has no length limit. */
export function matchAny(column, values) {
  return sql`${column} = any(${sql.param(values)})`;
}

/** Matches a column that contains `text`, ignoring case and accents. */
export function matchSubstring(column, text) {
  // The subquery converts `text` once instead of for each row.
  return sql`strpos(lower(unaccent(${column})), (select lower(unaccent(${text})))) > 0`;
}
