import { calculateMinutesLate } from '@hourwell/domain/attendance/lateness';
import { ATTENDANCE_STATUSES } from '@hourwell/domain/attendance/schemas';
import { groupBy } from '@hourwell/domain/collections';
import { getAttendedTimes } from '@hourwell/domain/punches/flags';
import { sql } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { selectPage } from '../../db/pagination.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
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

const listMemberIds = page => page.items.map(row => row.memberId);

function selectMemberPage({ db }, where, page) {
  const sortKey = { fullName: members.fullName, memberId: members.id };
  return selectPage(db.select(sortKey).from(members), { where, sortKey, page });
}

function selectStatusGroups(context, day, where) {
  return context.db
    .select({ status: buildStatusExpression(context, day), ids: sql`json_agg(${members.id})` })
    .from(members)
    .where(where)
    .groupBy(sql`1`);
}

function getIdsWithStatus(statusGroups, status) {
  return statusGroups.find(group => group.status === status)?.ids ?? [];
}

/** Encodes each value once. node-postgres would encode it for each of its many placeholders. */
function encodeDay(day, memberIds) {
  const entries = Object.entries(day).map(([name, value]) => [name, value.toJSON?.() ?? value]);
  return { ...Object.fromEntries(entries), memberIds: `{${memberIds.join(',')}}` };
}

const queryStatusGroups = definePreparedQuery('board_statuses', (context, day) =>
  selectStatusGroups(context, day, matchAny(members.id, day.memberIds)),
);

const queryDayPunches = definePreparedQuery('board_punches', (context, day) => {
  const { db } = context;
  const openIds = db
    .select({ id: punches.id })
    .from(punches)
    .where(buildOpenPunchFilter(context, day));
  const closedIds = selectClosedPunches(context, day, 'id');
  return db
    .select()
    .from(punches)
    .where(sql`${punches.id} = any(array(${openIds} union all ${closedIds}))`)
    .orderBy(attendedInAt, punches.id);
});

const queryDayShifts = definePreparedQuery('board_shifts', (context, day) =>
  context.db.select().from(shifts).where(buildBoardShiftFilter(context, day)).orderBy(shifts.start),
);

/** Returns a function from one of `memberIds` to their punches, shifts and leave. */
async function loadDayRecords(context, day, memberIds) {
  const values = encodeDay(day, memberIds);
  const rowLists = await Promise.all([
    queryDayPunches(context, values),
    queryDayShifts(context, values),
    listLeaveDates(context, { memberIds, from: day.date, to: day.date }),
  ]);

  const [punchesByMember, shiftsByMember, leaveByMember] = rowLists.map(rows =>
    groupBy(rows, row => row.memberId),
  );
  return memberId => ({
    punches: (punchesByMember.get(memberId) ?? []).map(punch => serializePunch(context, punch)),
    shifts: shiftsByMember.get(memberId) ?? [],
    leave: leaveByMember.get(memberId) ?? [],
  });
}

function buildBoardItem({ fullName, memberId }, status, records, now) {
  const arrivedAt = status === 'late' ? now : records.punches.map(getAttendedTimes)[0]?.inAt;
  return {
    fullName,
    memberId,
    status,
    ...records,
    since: records.punches.find(punch => !punch.outAt)?.inAt ?? null,
    minutesLate: arrivedAt ? calculateMinutesLate(records.shifts, arrivedAt) : 0,
  };
}

/** Returns the ids of the matching staff grouped by status, and the `page` that `query` asks for. */
async function loadStaff(context, day, query) {
  const staffFilter = await buildStaffFilter(context, query, day.date);
  const group = await selectMemberPage(context, staffFilter, { limit: SMALL_GROUP_SIZE });
  const groupIds = group.nextCursor ? undefined : listMemberIds(group);
  const statusGroups = groupIds
    ? await queryStatusGroups(context, encodeDay(day, groupIds))
    : await selectStatusGroups(context, day, staffFilter);

  const isWholeGroup = groupIds?.length <= query.limit && !query.status && !query.cursor;
  const listedIds = query.status ? getIdsWithStatus(statusGroups, query.status) : groupIds;
  const where = listedIds ? matchAny(members.id, listedIds) : staffFilter;
  return {
    statusGroups,
    page: isWholeGroup ? group : await selectMemberPage(context, where, query),
  };
}

/** `counts` covers every page, and ignores `query.status`. */
export async function getAttendanceBoard(context, query) {
  const day = getBoardDay(context, query.date ?? getToday(context));
  const { statusGroups, page } = await loadStaff(context, day, query);
  const getRecords = await loadDayRecords(context, day, listMemberIds(page));

  const statusById = new Map(
    statusGroups.flatMap(({ status, ids }) => ids.map(id => [id, status])),
  );
  const items = page.items.map(row => {
    // A member who was added after the statuses were read has no records yet.
    const status = statusById.get(row.memberId) ?? 'unscheduled';
    return buildBoardItem(row, status, getRecords(row.memberId), day.now);
  });
  const counts = Object.fromEntries(
    ATTENDANCE_STATUSES.map(status => [status, getIdsWithStatus(statusGroups, status).length]),
  );
  return { date: day.date, counts, items, nextCursor: page.nextCursor };
}
