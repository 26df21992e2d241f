import { groupBy, sumBy } from '@hourwell/domain/collections';
import { hasMemberPermission } from '@hourwell/domain/permissions';
import { calculateShiftHours, getShiftWallClock } from '@hourwell/domain/shifts/times';
import { getWeekRangeByKey } from '@hourwell/domain/time';
import { and, count, eq, gte, ne, or } from 'drizzle-orm';
import { selectPage } from '../../db/pagination.js';
import { listLeaveDates } from '../leaveRequests/lookup.js';
import { buildListFilter } from '../members/access.js';
import { memberSortKey, selectMembers } from '../members/lookup.js';
import { members } from '../members/tables.js';
import { buildShiftRangeFilter, listMemberShifts } from './lookup.js';
import { shifts } from './tables.js';

/** Returns a page of members with their shifts and leave. The first page also has the counts. */
export async function getWeekSchedule(context, weekKey, query) {
  const week = getWeekRangeByKey(weekKey, context.org.weekStart);
  const page = await selectPage(selectMembers(context), {
    where: and(
      await buildListFilter(context, 'records.read', query),
      or(ne(members.status, 'inactive'), gte(members.deactivationDate, week.from)),
    ),
    sortKey: memberSortKey,
    page: query,
  });

  const items = await listMemberWeeks(context, page.items, week);
  const counts = query.cursor ? {} : await getManagedCounts(context, week, query.teamId);
  return { ...page, items, ...counts };
}

async function listMemberWeeks(context, pageMembers, week) {
  const range = { memberIds: pageMembers.map(member => member.id), ...week };
  const weekShifts = await listMemberShifts(context, range);
  const leaveDates = await listLeaveDates(context, { ...range, states: ['approved', 'pending'] });
  const shiftsByMemberId = groupBy(weekShifts, shift => shift.memberId);
  const leaveByMemberId = groupBy(leaveDates, leave => leave.memberId);

  return pageMembers.map(member => ({
    ...buildMemberWeek(context, member, shiftsByMemberId.get(member.id) ?? []),
    leaveDates: leaveByMemberId.get(member.id) ?? [],
  }));
}

function buildMemberWeek({ actor, org }, member, memberShifts) {
  const isManaged = hasMemberPermission(actor, 'team.manage', member);
  const visibleShifts = memberShifts
    .filter(shift => isManaged || shift.state === 'published')
    .map(shift => ({
      ...shift,
      ...getShiftWallClock(shift, org.timezone),
      hours: calculateShiftHours(shift),
    }));

  return {
    memberId: member.id,
    fullName: member.fullName,
    isEditable: isManaged && member.status !== 'inactive',
    scheduledHours: sumBy(visibleShifts, shift => shift.hours),
    shifts: visibleShifts,
  };
}

/** Counts within the scope that publishing covers, so `search` and `memberId` do not apply. */
async function getManagedCounts(context, week, teamId) {
  const memberFilter = await buildListFilter(context, 'team.manage', { teamId });
  const rows = await context.db
    .select({ state: shifts.state, shiftCount: count() })
    .from(shifts)
    .innerJoin(members, eq(members.id, shifts.memberId))
    .where(and(buildShiftRangeFilter(context, week), memberFilter))
    .groupBy(shifts.state);

  const getCount = state => rows.find(row => row.state === state)?.shiftCount ?? 0;
  return {
    managedMemberCount: await context.db.$count(members, memberFilter),
    draftCount: getCount('draft'),
    publishedCount: getCount('published'),
  };
}
