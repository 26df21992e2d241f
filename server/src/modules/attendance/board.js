import { calculateMinutesLate } from '@hourwell/domain/attendance/lateness';
import { ATTENDANCE_STATUSES } from '@hourwell/domain/attendance/schemas';
import { groupBy } from '@hourwell/domain/collections';
import { getAttendedTimes } from '@hourwell/domain/punches/flags';
import { and, count, eq, sql } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { selectPage } from '../../db/pagination.js';
import { listLeaveDates } from '../leaveRequests/lookup.js';
import { members } from '../members/tables.js';
import { getToday } from '../orgs/calendar.js';
import { attendedInAt } from '../punches/attendedTimes.js';
import { serializePunch } from '../punches/lookup.js';
import { punches } from '../punches/tables.js';
import { shifts } from '../shifts/tables.js';
import { buildStaffFilter } from '../timesheets/staffFilter.js';
import {
  buildBoardShiftFilter,
  buildOpenPunchFilter,
  buildStatusExpression,
  getBoardDay,
  selectClosedPunches,
} from './status.js';

// Up to this size, reading a group's own records is faster than reading the organization's day.
const SMALL_GROUP_SIZE = 500;

const sortKey = { fullName: members.fullName, memberId: members.id };

/** Returns the ids of the members who match `where`, or undefined when there are too many. */
async function findSmallGroupIds({ db }, where) {
  const rows = await db
    .select({ id: members.id })
    .from(members)
    .where(where)
    .limit(SMALL_GROUP_SIZE + 1);
  return rows.length > SMALL_GROUP_SIZE ? undefined : rows.map(row => row.id);
}

async function countByStatus({ db }, status, where) {
  const rows = await db
    .select({ status, memberCount: count() })
    .from(members)
    .where(where)
    .groupBy(sql`1`);
  const countByName = new Map(rows.map(row => [row.status, row.memberCount]));
  return Object.fromEntries(ATTENDANCE_STATUSES.map(name => [name, countByName.get(name) ?? 0]));
}

async function listDayPunches(context, day) {
  const { db } = context;
  const openIds = db
    .select({ id: punches.id })
    .from(punches)
    .where(buildOpenPunchFilter(context, day));
  const closedIds = selectClosedPunches(context, day, 'id');
  const rows = await db
    .select()
    .from(punches)
    .where(sql`${punches.id} = any(array(${openIds} union all ${closedIds}))`)
    .orderBy(attendedInAt, punches.id);
  return rows.map(punch => serializePunch(context, punch));
}

/** Returns a function from one of `day.memberIds` to their status, punches, shifts and leave. */
async function loadDayRecords(context, day) {
  const { db } = context;
  const { date, memberIds } = day;
  const rowLists = await Promise.all([
    db
      .select({ memberId: members.id, status: buildStatusExpression(context, day) })
      .from(members)
      .where(matchAny(members.id, memberIds)),
    listDayPunches(context, day),
    db.select().from(shifts).where(buildBoardShiftFilter(context, day)).orderBy(shifts.start),
    listLeaveDates(context, { memberIds, from: date, to: date }),
  ]);

  const [statusesByMember, punchesByMember, shiftsByMember, leaveByMember] = rowLists.map(rows =>
    groupBy(rows, row => row.memberId),
  );
  return memberId => ({
    status: statusesByMember.get(memberId)[0].status,
    punches: punchesByMember.get(memberId) ?? [],
    shifts: shiftsByMember.get(memberId) ?? [],
    leave: leaveByMember.get(memberId) ?? [],
  });
}

function buildBoardItem(row, records, now) {
  const arrivedAt =
    records.status === 'late' ? now : records.punches.map(getAttendedTimes)[0]?.inAt;
  return {
    ...row,
    ...records,
    since: records.punches.find(punch => !punch.outAt)?.inAt ?? null,
    minutesLate: arrivedAt ? calculateMinutesLate(records.shifts, arrivedAt) : 0,
  };
}

/** `counts` covers every page, and ignores `query.status`. */
export async function getAttendanceBoard(context, query) {
  const day = getBoardDay(context, query.date ?? getToday(context));
  const staffFilter = await buildStaffFilter(context, query, day.date);
  const groupIds = await findSmallGroupIds(context, staffFilter);
  const groupFilter = groupIds ? matchAny(members.id, groupIds) : staffFilter;
  const status = buildStatusExpression(context, { ...day, memberIds: groupIds });

  const [counts, { items, nextCursor }] = await Promise.all([
    countByStatus(context, status, groupFilter),
    selectPage(context.db.select(sortKey).from(members), {
      where: and(groupFilter, query.status && eq(status, query.status)),
      sortKey,
      page: query,
    }),
  ]);

  const pageIds = items.map(row => row.memberId);
  const getRecords = await loadDayRecords(context, { ...day, memberIds: pageIds });
  return {
    date: day.date,
    counts,
    items: items.map(row => buildBoardItem(row, getRecords(row.memberId), day.now)),
    nextCursor,
  };
}
