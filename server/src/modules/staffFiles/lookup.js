import { MAX_PAGE_SIZE } from '@hourwell/domain/limits';
import { eq } from 'drizzle-orm';
import { selectPage } from '../../db/pagination.js';
import { listLeaveTypes } from '../leave/types.js';
import { memberSortKey, selectMembers } from '../members/lookup.js';
import { members, teams } from '../members/tables.js';

/** Returns every member by name, with `managerEmail`. Paging keeps the event loop responsive. */
export async function listAllMembers(context) {
  const rows = [];
  let cursor;
  do {
    const page = await selectPage(selectMembers(context), {
      where: eq(members.orgId, context.org.id),
      sortKey: memberSortKey,
      page: { limit: MAX_PAGE_SIZE, cursor },
    });
    rows.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);

  const emailById = new Map(rows.map(({ id, email }) => [id, email]));
  return rows.map(row =>
    Object.assign(row, { managerEmail: emailById.get(row.managerId) ?? null }),
  );
}

export function listAllTeams({ db, org }) {
  return db.select().from(teams).where(eq(teams.orgId, org.id)).orderBy(teams.id);
}

/** Returns the leave types that have a column in a staff file. */
export async function listBalanceTypes(context) {
  return (await listLeaveTypes(context)).filter(leaveType => leaveType.requiresBalance);
}
