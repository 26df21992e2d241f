import { and, gte, isNull, or } from 'drizzle-orm';
import { buildListFilter } from '../members/access.js';
import { members } from '../members/tables.js';

/** Returns the condition on `members` for a list, without those who left before `date`. */
export async function buildStaffFilter(context, query, date) {
  return and(
    await buildListFilter(context, 'records.read', query),
    or(isNull(members.deactivationDate), gte(members.deactivationDate, date)),
  );
}
