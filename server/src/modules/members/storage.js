import { splitIntoBatches } from '@hourwell/domain/collections';
import { and, eq, sql } from 'drizzle-orm';
import { members } from './tables.js';

const BATCH_ROW_COUNT = 1000;

export function isUniqueViolation(error) {
  return error.cause?.code === '23505';
}

function updateBatch({ db, org }, updatedMembers, fieldNames) {
  const columnNames = ['id', ...fieldNames];
  const columns = columnNames.map(
    name => sql`${sql.identifier(name)} ${sql.raw(members[name].getSQLType())}`,
  );
  const rows = JSON.stringify(updatedMembers, columnNames);

  return db
    .update(members)
    .set(Object.fromEntries(fieldNames.map(name => [name, sql`updated.${sql.identifier(name)}`])))
    .from(sql`json_to_recordset(${rows}) as updated(${sql.join(columns, sql`, `)})`)
    .where(and(eq(members.orgId, org.id), eq(members.id, sql`updated.id`)));
}

/** Stores the fields `fieldNames` of any number of locked members, each with its own values. */
export async function saveMemberFields(context, updatedMembers, fieldNames) {
  for (const batch of splitIntoBatches(updatedMembers, BATCH_ROW_COUNT)) {
    await updateBatch(context, batch, fieldNames);
  }
}
