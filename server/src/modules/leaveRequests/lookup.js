import { and, between, count, eq, getTableColumns, gte, not, or } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { selectPage } from '../../db/pagination.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { leaveTypes } from '../leave/tables.js';
import { buildListFilter } from '../members/access.js';
import { members } from '../members/tables.js';
import { getToday } from '../orgs/calendar.js';
import { leaveDates, leaveRequests } from './tables.js';

export function selectLeaveRequestPage({ db, org }, { filter, sortField, descending, page }) {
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
    sortKey: { [sortField]: leaveRequests[sortField], id: leaveRequests.id },
    descending,
    page,
  });
}

async function countLeaveRequests({ db, org }, filter) {
  const [{ requestCount }] = await db
    .select({ requestCount: count() })
    .from(leaveRequests)
    .innerJoin(members, eq(members.id, leaveRequests.memberId))
    .where(and(eq(leaveRequests.orgId, org.id), filter));
  return requestCount;
}

/** Every request is in exactly one view. Leave that is under way is still upcoming. */
function buildViewFilters(context) {
  const pending = eq(leaveRequests.state, 'pending');
  const upcoming = and(
    eq(leaveRequests.state, 'approved'),
    gte(leaveRequests.endDate, getToday(context)),
  );
  return { upcoming, pending, past: not(or(pending, upcoming)) };
}

export async function listLeaveRequests(context, query) {
  const filter = and(
    await buildListFilter(context, 'records.read', query),
    query.state ? eq(leaveRequests.state, query.state) : undefined,
    query.view ? buildViewFilters(context)[query.view] : undefined,
  );
  return selectLeaveRequestPage(context, {
    filter,
    sortField: 'startDate',
    descending: query.view === 'past',
    page: query,
  });
}

export async function countLeaveViews(context, query) {
  const memberFilter = await buildListFilter(context, 'records.read', query);
  const countByView = {};
  for (const [view, viewFilter] of Object.entries(buildViewFilters(context))) {
    countByView[view] = await countLeaveRequests(context, and(memberFilter, viewFilter));
  }
  return countByView;
}

const queryLeaveDates = definePreparedQuery(
  'leave_dates',
  ({ db, org }, { memberIds, from, to, states }) =>
    db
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
          matchAny(leaveRequests.state, states),
        ),
      )
      .orderBy(leaveDates.date),
);

/** Returns the charged dates of `memberIds` within an inclusive range. Checks no permission. */
export function listLeaveDates(context, { memberIds, from, to, states = ['approved'] }) {
  return queryLeaveDates(context, { memberIds, from, to, states });
}
