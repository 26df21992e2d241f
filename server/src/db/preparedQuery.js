import { sql } from 'drizzle-orm';

function createPlaceholders(values) {
  return Object.fromEntries(Object.keys(values).map(name => [name, sql.placeholder(name)]));
}

/**
 * Returns a function that is called like `buildQuery(context, values)`, but builds and parses its
 * statement only once for each connection. For a small query, that is most of the cost.
 *
 * `buildQuery` receives `db`, and placeholders for `org.id` and for each field of `values`. It
 * cannot compute with them or branch on them, and every call must pass the same fields. An
 * insert must pass its `id`, because Drizzle would generate the default only once.
 */
export function definePreparedQuery(statementName, buildQuery) {
  const statementByDatabase = new WeakMap();

  return function executeQuery({ db, org }, values) {
    if (!statementByDatabase.has(db)) {
      const context = { db, org: { id: sql.placeholder('orgId') } };
      const query = buildQuery(context, createPlaceholders(values));
      statementByDatabase.set(db, query.prepare(statementName));
    }
    return statementByDatabase.get(db).execute({ ...values, orgId: org?.id });
  };
}
