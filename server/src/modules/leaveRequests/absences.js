// An absence is a request as a colleague sees it. Outside the caller's `records.read` scope, only
// approved leave is listed, without its request id or its type. No absence carries a reason.
import { and, between, eq, exists, or, sql } from 'drizzle-orm';
import { selectPage } from '../../db/pagination.js';
import { leaveTypes } from '../leave/tables.js';
import { buildScopeFilter } from '../members/access.js';
import { members } from '../members/tables.js';
import { buildRangeFilter } from './storage.js';
import { leaveDates, leaveRequests } from './tables.js';
import { buildTeammateFilter } from './teammates.js';

const MAX_TEAMMATE_ABSENCES = 20;

/** Selects the requests in `range` that the caller may see. Needs a join of `members`. */
export function buildAbsenceFilter(context, range) {
  return and(
    eq(leaveRequests.orgId, context.org.id),
    buildRangeFilter(range),
    or(
      eq(leaveRequests.state, 'approved'),
      and(eq(leaveRequests.state, 'pending'), buildScopeFilter(context, 'records.read')),
    ),
  );
}

function redactAbsence({ id, leaveTypeName, isReadable, ...absence }) {
  return isReadable ? { ...absence, leaveRequestId: id, leaveTypeName } : absence;
}

/** Returns a page of the absences that charge a date in `range`, for the members of `memberFilter`. */
export async function selectAbsencePage(context, { memberFilter, range, page }) {
  const { db } = context;
  const { id, memberId, state, startDate, endDate, halfDayPart } = leaveRequests;
  const sortKey = { fullName: members.fullName, startDate, id };
  const selection = db
    .select({
      ...sortKey,
      memberId,
      state,
      endDate,
      halfDayPart,
      leaveTypeName: leaveTypes.name,
      isReadable: sql`${buildScopeFilter(context, 'records.read')}`,
    })
    .from(leaveRequests)
    .innerJoin(members, eq(members.id, memberId))
    .innerJoin(leaveTypes, eq(leaveTypes.id, leaveRequests.leaveTypeId));
  const datesInRange = db
    .select({ date: leaveDates.date })
    .from(leaveDates)
    .where(
      and(
        eq(leaveDates.orgId, context.org.id),
        eq(leaveDates.leaveRequestId, id),
        between(leaveDates.date, range.from, range.to),
      ),
    );

  const where = and(buildAbsenceFilter(context, range), memberFilter, exists(datesInRange));
  const { items, nextCursor } = await selectPage(selection, { where, sortKey, page });
  return { items: items.map(redactAbsence), nextCursor };
}

export async function listTeammateAbsences(context, member, { startDate, endDate }) {
  const { items, nextCursor } = await selectAbsencePage(context, {
    memberFilter: buildTeammateFilter(member),
    range: { from: startDate, to: endDate },
    page: { limit: MAX_TEAMMATE_ABSENCES },
  });
  return { absences: items, hasMoreAbsences: nextCursor !== null };
}
