import { sql } from 'drizzle-orm';

async function listTables(db) {
  const { rows } = await db.execute(sql`
    select quote_ident(table_name) as name, string_agg(quote_ident(column_name), ', ') as columns
    from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER'
    group by table_name
  `);
  return rows;
}

/** Foreign keys are checked at the end of a statement, so one statement needs no table order. */
function combineStatements(statements) {
  const expressions = statements.map((statement, index) => `step_${index} as (${statement})`);
  return `with ${expressions.join(', ')} select;`;
}

/** Copies the rows of every table, and returns a function that restores them. */
export async function createDatabaseSnapshot(db) {
  const tables = await listTables(db);
  const copies = tables.map(
    ({ name, columns }) => `create table snapshot.${name} as select ${columns} from ${name};`,
  );
  await db.execute(sql.raw(`create schema snapshot; ${copies.join(' ')}`));

  const deletion = combineStatements(tables.map(({ name }) => `delete from ${name}`));
  const insertion = combineStatements(
    tables.map(({ name, columns }) => `insert into ${name} (${columns}) table snapshot.${name}`),
  );
  return async function restoreDatabase() {
    await db.execute(sql.raw(deletion + insertion));
  };
}
