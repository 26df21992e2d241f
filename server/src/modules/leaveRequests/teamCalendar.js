import { listDates } from '@hourwell/domain/time';
import { and, between, count, eq, or } from 'drizzle-orm';
import { listHolidaysInRange } from '../holidays/lookup.js';
import { buildScopeFilter, buildSearchFilter } from '../members/access.js';
import { members } from '../members/tables.js';
import { buildAbsenceFilter, selectAbsencePage } from './absences.js';
import { leaveDates, leaveRequests } from './tables.js';
import { buildTeamFilter } from './teammates.js';

async function buildCalendarFilter(context, { teamId }) {
  return and(
    or(buildScopeFilter(context, 'records.read'), buildTeamFilter(context.actor)),
    await buildSearchFilter(context, { teamId }),
  );
}

/** Returns `{ date, state, memberCount }`. A member with both halves of a date counts once. */
function countAbsentMembers(context, range, memberFilter) {
  const { db, org } = context;
  const memberDates = db
    .selectDistinct({
      date: leaveDates.date,
      state: leaveRequests.state,
      memberId: leaveRequests.memberId,
    })
    .from(leaveDates)
    .innerJoin(leaveRequests, eq(leaveRequests.id, leaveDates.leaveRequestId))
    .innerJoin(members, eq(members.id, leaveRequests.memberId))
    .where(
      and(
        eq(leaveDates.orgId, org.id),
        between(leaveDates.date, range.from, range.to),
        buildAbsenceFilter(context, range),
        memberFilter,
      ),
    )
    .as('member_dates');

  const { date, state } = memberDates;
  return db.select({ date, state, memberCount: count() }).from(memberDates).groupBy(date, state);
}

export async function listCalendarDays(context, query) {
  const rows = await countAbsentMembers(context, query, await buildCalendarFilter(context, query));
  const holidays = await listHolidaysInRange(context, query);
  const getCount = (date, state) =>
    rows.find(row => row.date === date && row.state === state)?.memberCount ?? 0;

  const items = listDates(query).map(date => ({
    date,
    approvedCount: getCount(date, 'approved'),
    pendingCount: getCount(date, 'pending'),
    holidayName: holidays.find(holiday => holiday.date === date)?.name ?? null,
  }));
  return { items, nextCursor: null };
}

export async function listDayAbsences(context, query) {
  return selectAbsencePage(context, {
    memberFilter: await buildCalendarFilter(context, query),
    range: { from: query.date, to: query.date },
    page: query,
  });
}
