// The status is an SQL expression, so the board counts and filters a whole organization without
// loading it.
import { LATE_THRESHOLD_MS } from '@hourwell/domain/attendance/lateness';
import { DAY_MS, getInstantRange } from '@hourwell/domain/time';
import { and, eq, exists, gt, gte, inArray, lt, lte, notExists, or, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { leaveDates, leaveRequests } from '../leaveRequests/tables.js';
import { members } from '../members/tables.js';
import { punches } from '../punches/tables.js';
import { shifts } from '../shifts/tables.js';

const matchInterval = (column, start, end) => and(gte(column, start), lt(column, end));

/** Returns the instants that the other functions here take as `day`. */
export function getBoardDay({ clock, org }, date) {
  const { start, end } = getInstantRange({ from: date, to: date }, org.timezone);
  return {
    date,
    start,
    end,
    previousStart: new Date(start.getTime() - DAY_MS),
    nextEnd: new Date(end.getTime() + DAY_MS),
    now: clock.now(),
  };
}

function buildPublishedFilter({ org }, start, end) {
  return and(
    eq(shifts.orgId, org.id),
    eq(shifts.state, 'published'),
    matchInterval(shifts.start, start, end),
  );
}

/** Selects the shifts that start on the date and, for today, last night's until they end. */
export function buildBoardShiftFilter(context, { start, end, previousStart, now }) {
  const isToday = start <= now && now < end;
  return and(
    buildPublishedFilter(context, isToday ? previousStart : start, end),
    or(gte(shifts.start, start), gt(shifts.end, now)),
  );
}

/** An open punch applies to every date from its start until today. */
export function buildOpenPunchFilter({ org }, { start, end, now }) {
  return start <= now
    ? and(eq(punches.orgId, org.id), eq(punches.status, 'open'), lt(punches.inAt, end))
    : sql`false`;
}

/**
 * Selects `fields` of the date's closed punches. A punch belongs to the date it starts, except in a
 * shift that it crosses midnight for, where it belongs to that shift's date.
 */
export function selectClosedPunches(context, day, { fields, filter }) {
  const { db, org } = context;
  const { start, end, previousStart, nextEnd } = day;
  const selectPunches = (...conditions) =>
    db
      .select(fields)
      .from(punches)
      .where(
        and(
          eq(punches.orgId, org.id),
          inArray(punches.status, ['closed', 'corrected']),
          filter,
          ...conditions,
        ),
      );
  const selectOverlappingShifts = (...conditions) =>
    db
      .select({ id: shifts.id })
      .from(shifts)
      .where(
        and(
          eq(shifts.memberId, punches.memberId),
          lt(shifts.start, punches.outAt),
          gt(shifts.end, punches.inAt),
          ...conditions,
        ),
      );
  const isBoardShift = buildBoardShiftFilter(context, day);
  const isPreviousShift = buildPublishedFilter(context, previousStart, start);

  return unionAll(
    selectPunches(
      matchInterval(punches.inAt, start, end),
      notExists(selectOverlappingShifts(isPreviousShift, gt(shifts.end, start))),
    ),
    selectPunches(
      matchInterval(punches.inAt, previousStart, nextEnd),
      exists(selectOverlappingShifts(isBoardShift)),
    ),
  );
}

/** Returns a member's status on the date: the first that applies. */
export function buildStatusExpression(context, day) {
  const { db, org } = context;
  // PostgreSQL runs an uncorrelated subquery once and hashes it, where `exists` runs for each member.
  const matchMember = subquery => sql`${members.id} in (${subquery})`;
  const hasShift = condition =>
    matchMember(
      db
        .select({ memberId: shifts.memberId })
        .from(shifts)
        .where(and(buildBoardShiftFilter(context, day), condition)),
    );

  const fields = { memberId: punches.memberId };
  const hasOpenPunch = matchMember(
    db.select(fields).from(punches).where(buildOpenPunchFilter(context, day)),
  );
  const hasClosedPunch = matchMember(selectClosedPunches(context, day, { fields }));
  const hasLeave = matchMember(
    db
      .select({ memberId: leaveDates.memberId })
      .from(leaveDates)
      .innerJoin(leaveRequests, eq(leaveRequests.id, leaveDates.leaveRequestId))
      .where(
        and(
          eq(leaveDates.orgId, org.id),
          eq(leaveDates.date, day.date),
          eq(leaveRequests.state, 'approved'),
        ),
      ),
  );

  return sql`case
    when ${hasOpenPunch} then 'punched_in'
    when ${hasClosedPunch} then 'punched_out'
    when ${hasLeave} then 'on_leave'
    when ${hasShift(lte(shifts.end, day.now))} then 'absent'
    when ${hasShift(lt(shifts.start, new Date(day.now - LATE_THRESHOLD_MS)))} then 'late'
    when ${hasShift()} then 'scheduled'
    else 'unscheduled'
  end`;
}
