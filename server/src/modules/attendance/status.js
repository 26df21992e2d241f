// The status is an SQL expression, so the board counts and filters a whole organization without
// loading it.
import { LATE_THRESHOLD_MS } from '@hourwell/domain/attendance/lateness';
import { DAY_MS, getInstantRange } from '@hourwell/domain/time';
import { and, eq, gt, gte, inArray, lt, lte, or, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { matchAny } from '../../db/filters.js';
import { leaveDates, leaveRequests } from '../leaveRequests/tables.js';
import { members } from '../members/tables.js';
import { attendedInAt, attendedOutAt } from '../punches/attendedTimes.js';
import { openPunchFilter } from '../punches/lookup.js';
import { punches } from '../punches/tables.js';
import { shifts } from '../shifts/tables.js';

const matchInterval = (column, start, end) => and(gte(column, start), lt(column, end));

/** Returns the `day` that the other functions take. Adding `memberIds` limits them to those members. */
export function getBoardDay({ clock, org }, date) {
  const { start, end } = getInstantRange({ from: date, to: date }, org.timezone);
  const now = clock.now();
  return {
    date,
    start,
    end,
    previousStart: new Date(start.getTime() - DAY_MS),
    nextEnd: new Date(end.getTime() + DAY_MS),
    now,
    hasBegun: start <= now,
    isToday: start <= now && now < end,
    lateShiftStart: new Date(now - LATE_THRESHOLD_MS),
  };
}

function buildOwnerFilter({ org }, { memberIds }, table) {
  return and(eq(table.orgId, org.id), memberIds && matchAny(table.memberId, memberIds));
}

function buildPublishedFilter(context, day) {
  return and(
    buildOwnerFilter(context, day, shifts),
    eq(shifts.state, 'published'),
    matchInterval(shifts.start, day.previousStart, day.end),
    gt(shifts.end, day.start),
  );
}

function matchBoardShift(day) {
  return or(gte(shifts.start, day.start), and(sql`${day.isToday}`, gt(shifts.end, day.now)));
}

/** Selects the shifts that start on the date and, for today, last night's until they end. */
export function buildBoardShiftFilter(context, day) {
  return and(buildPublishedFilter(context, day), matchBoardShift(day));
}

/** An open punch applies to every date from its start until today. */
export function buildOpenPunchFilter(context, day) {
  return and(
    sql`${day.hasBegun}`,
    buildOwnerFilter(context, day, punches),
    openPunchFilter,
    lt(attendedInAt, day.end),
  );
}

/** Selects each member's span of shifts on the board, and the end of their shift from last night. */
function selectShiftSpans(context, day) {
  const isBoardShift = matchBoardShift(day);
  const isFromLastNight = lt(shifts.start, day.start);

  return context.db
    .select({
      memberId: shifts.memberId,
      firstStart: sql`min(${shifts.start}) filter (where ${isBoardShift})`.as('first_start'),
      lastEnd: sql`max(${shifts.end}) filter (where ${isBoardShift})`.as('last_end'),
      nightEnd: sql`max(${shifts.end}) filter (where ${isFromLastNight})`.as('night_end'),
    })
    .from(shifts)
    .where(buildPublishedFilter(context, day))
    .groupBy(shifts.memberId);
}

/** Selects the closed punches that start within a day of the date, at their attended times. */
function selectNearbyPunches(context, day) {
  const selectByStart = (startColumn, flagFilter) =>
    context.db
      .select({
        id: punches.id,
        memberId: punches.memberId,
        inAt: attendedInAt.as('attended_in_at'),
        outAt: attendedOutAt.as('attended_out_at'),
      })
      .from(punches)
      .where(
        and(
          buildOwnerFilter(context, day, punches),
          inArray(punches.status, ['closed', 'corrected']),
          matchInterval(startColumn, day.previousStart, day.nextEnd),
          flagFilter,
        ),
      );

  // Each branch uses an index, which a condition on `attendedInAt` could not.
  return unionAll(
    selectByStart(punches.inAt, sql`${punches.inFlag} is distinct from 'late_sync'`),
    selectByStart(punches.deviceInAt, sql`${punches.inFlag} = 'late_sync'`),
  );
}

/**
 * Selects the field `fieldName` of the date's closed punches: those that overlap its shifts, and
 * those that start on it after last night's shift.
 */
export function selectClosedPunches(context, day, fieldName) {
  const { db } = context;
  const spans = selectShiftSpans(context, day).as('spans');
  const nearby = selectNearbyPunches(context, day).as('nearby');
  const isOnDate = or(
    and(gt(nearby.outAt, spans.firstStart), lt(nearby.inAt, spans.lastEnd)),
    matchInterval(nearby.inAt, sql`coalesce(${spans.nightEnd}, ${day.start})`, day.end),
  );

  // With outdated statistics, PostgreSQL runs a left join as a nested loop that takes minutes. It
  // never does that for a full join, and `coalesce` keeps it from reducing this one to a left join.
  return db
    .select({ [fieldName]: nearby[fieldName] })
    .from(nearby)
    .fullJoin(spans, eq(spans.memberId, nearby.memberId))
    .where(sql`coalesce(${isOnDate}, false)`);
}

/** Returns a member's status on the date: the first that applies. */
export function buildStatusExpression(context, day) {
  const { db } = context;
  // PostgreSQL runs an uncorrelated subquery once and hashes it, where `exists` runs for each member.
  const matchMember = subquery => sql`${members.id} in (${subquery})`;
  const hasShift = condition =>
    matchMember(
      db
        .select({ memberId: shifts.memberId })
        .from(shifts)
        .where(and(buildBoardShiftFilter(context, day), condition)),
    );

  const hasOpenPunch = matchMember(
    db
      .select({ memberId: punches.memberId })
      .from(punches)
      .where(buildOpenPunchFilter(context, day)),
  );
  const hasClosedPunch = matchMember(selectClosedPunches(context, day, 'memberId'));
  const hasLeave = matchMember(
    db
      .select({ memberId: leaveDates.memberId })
      .from(leaveDates)
      .innerJoin(leaveRequests, eq(leaveRequests.id, leaveDates.leaveRequestId))
      .where(
        and(
          buildOwnerFilter(context, day, leaveDates),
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
    when ${hasShift(lt(shifts.start, day.lateShiftStart))} then 'late'
    when ${hasShift()} then 'scheduled'
    else 'unscheduled'
  end`;
}
