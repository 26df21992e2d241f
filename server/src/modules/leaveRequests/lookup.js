import { and, between, eq, getTableColumns, inArray } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { selectPage } from '../../db/pagination.js';
import { leaveTypes } from '../leave/tables.js';
import { buildListFilter } from '../members/access.js';
import { members } from '../members/tables.js';
import { leaveDates, leaveRequests } from './tables.js';

export function selectLeaveRequestPage({ db, org }, filter, page) {
  const selection = db
    .select({
      ...getTableColumns(leaveRequests),
      fullName: members.fullName,
      leaveTypeName: leaveTypes.name,
    })
    .from(leaveRequests)
    .innerJoin(members, eq(members.id, leaveRequests.memberId))
    .innerJoin(leaveTypes, eq(leaveTypes.id, leaveRequests.leaveTypeId));

  return selectPage(selection, {
    where: and(eq(leaveRequests.orgId, org.id), filter),
    sortKey: { startDate: leaveRequests.startDate, id: leaveRequests.id },
    page,
  });
}

export async function listLeaveRequests(context, query) {
  const filter = and(
    await buildListFilter(context, 'records.read', query),
    query.state ? eq(leaveRequests.state, query.state) : undefined,
  );
  return selectLeaveRequestPage(context, filter, query);
}

/** Returns the charged dates of `memberIds` within an inclusive range. Checks no permission. */
export function listLeaveDates({ db, org }, { memberIds, from, to, states = ['approved'] }) {
  return db
    .select({
      memberId: leaveDates.memberId,
      date: leaveDates.date,
      days: leaveDates.days,
      leaveRequestId: leaveDates.leaveRequestId,
      state: leaveRequests.state,
      halfDayPart: leaveRequests.halfDayPart,
      leaveTypeId: leaveTypes.id,
      leaveTypeName: leaveTypes.name,
      paid: leaveTypes.paid,
    })
    .from(leaveDates)
    .innerJoin(leaveRequests, eq(leaveRequests.id, leaveDates.leaveRequestId))
    .innerJoin(leaveTypes, eq(leaveTypes.id, leaveRequests.leaveTypeId))
    .where(
      and(
        eq(leaveDates.orgId, org.id),
        matchAny(leaveDates.memberId, memberIds),
        between(leaveDates.date, from, to),
        inArray(leaveRequests.state, states),
      ),
    )
    .orderBy(leaveDates.date);
}
