import { calculateMinutesLate } from '@hourwell/domain/attendance/lateness';
import { ATTENDANCE_STATUSES } from '@hourwell/domain/attendance/schemas';
import { groupBy } from '@hourwell/domain/collections';
import { and, count, eq, getTableColumns, sql } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { selectPage } from '../../db/pagination.js';
import { listLeaveDates } from '../leaveRequests/lookup.js';
import { members } from '../members/tables.js';
import { getToday } from '../orgs/calendar.js';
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

async function countByStatus({ db }, status, where) {
  const rows = await db
    .select({ status, memberCount: count() })
    .from(members)
    .where(where)
    .groupBy(sql`1`);
  const countByName = new Map(rows.map(row => [row.status, row.memberCount]));
  return Object.fromEntries(ATTENDANCE_STATUSES.map(name => [name, countByName.get(name) ?? 0]));
}

/** Returns a function from a member's id to their sorted punches, shifts and leave on the date. */
async function loadDayRecords(context, day, memberIds) {
  const { db } = context;
  const filter = matchAny(punches.memberId, memberIds);
  const [closedPunches, openPunches, dayShifts, leaveDates] = await Promise.all([
    selectClosedPunches(context, day, { fields: getTableColumns(punches), filter }),
    db
      .select()
      .from(punches)
      .where(and(buildOpenPunchFilter(context, day), filter)),
    db
      .select()
      .from(shifts)
      .where(and(buildBoardShiftFilter(context, day), matchAny(shifts.memberId, memberIds)))
      .orderBy(shifts.start),
    listLeaveDates(context, { memberIds, from: day.date, to: day.date }),
  ]);

  const punchById = new Map([...closedPunches, ...openPunches].map(punch => [punch.id, punch]));
  const dayPunches = [...punchById.values()]
    .sort((first, second) => first.inAt - second.inAt)
    .map(punch => serializePunch(context, punch));
  const [punchesByMember, shiftsByMember, leaveByMember] = [dayPunches, dayShifts, leaveDates].map(
    rows => groupBy(rows, row => row.memberId),
  );
  return memberId => ({
    punches: punchesByMember.get(memberId) ?? [],
    shifts: shiftsByMember.get(memberId) ?? [],
    leave: leaveByMember.get(memberId) ?? [],
  });
}

function buildBoardItem(row, records, now) {
  const arrivedAt = row.status === 'late' ? now : records.punches[0]?.inAt;
  return {
    ...row,
    since: records.punches.find(punch => !punch.outAt)?.inAt ?? null,
    minutesLate: arrivedAt ? calculateMinutesLate(records.shifts, arrivedAt) : 0,
    ...records,
  };
}

/** `counts` covers every page, and ignores `query.status`. */
export async function getAttendanceBoard(context, query) {
  const day = getBoardDay(context, query.date ?? getToday(context));
  const staffFilter = await buildStaffFilter(context, query, day.date);
  const status = buildStatusExpression(context, day);
  const sortKey = { fullName: members.fullName, memberId: members.id };

  const [counts, { items, nextCursor }] = await Promise.all([
    countByStatus(context, status, staffFilter),
    selectPage(context.db.select({ ...sortKey, status }).from(members), {
      where: and(staffFilter, query.status && eq(status, query.status)),
      sortKey,
      page: query,
    }),
  ]);

  const memberIds = items.map(row => row.memberId);
  const getRecords = await loadDayRecords(context, day, memberIds);
  return {
    date: day.date,
    counts,
    items: items.map(row => buildBoardItem(row, getRecords(row.memberId), day.now)),
    nextCursor,
  };
}
