import { groupBy } from '@hourwell/domain/collections';
import { ACTIVE_STATES } from '@hourwell/domain/leaveRequests/rules';
import { and, eq, gte, inArray, lte } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { insertRows } from '../../db/insertion.js';
import { listHolidaysInRange } from '../holidays/lookup.js';
import { leaveDates, leaveRequests, leaveWorkPatterns } from './tables.js';

export const LEAVE_TOPICS = ['leaveRequests', 'balances'];

export function buildActiveFilter({ org }) {
  return and(eq(leaveRequests.orgId, org.id), inArray(leaveRequests.state, ACTIVE_STATES));
}

/** Selects the requests that have a date in an inclusive range. */
export function buildRangeFilter({ from, to }) {
  return and(lte(leaveRequests.startDate, to), gte(leaveRequests.endDate, from));
}

export function listActiveRequests(context, filter) {
  return context.db
    .select()
    .from(leaveRequests)
    .where(and(buildActiveFilter(context), filter))
    .orderBy(leaveRequests.startDate);
}

function buildRequestFilter({ org }, table, requests) {
  const requestIds = requests.map(request => request.id);
  return and(eq(table.orgId, org.id), matchAny(table.leaveRequestId, requestIds));
}

/** Returns `requests`, each with its stored `chargedDates`. */
export async function attachChargedDates(context, requests) {
  const rows = await context.db
    .select()
    .from(leaveDates)
    .where(buildRequestFilter(context, leaveDates, requests))
    .orderBy(leaveDates.date);
  const rowsByRequestId = groupBy(rows, row => row.leaveRequestId);

  return requests.map(request => ({
    ...request,
    chargedDates: (rowsByRequestId.get(request.id) ?? []).map(({ date, days }) => ({ date, days })),
  }));
}

/** Returns one or more `requests`, each with the `calendar` of its stored work pattern. */
export async function attachCalendars(context, requests) {
  const dates = requests.flatMap(request => [request.startDate, request.endDate]).sort();
  const holidays = await listHolidaysInRange(context, { from: dates[0], to: dates.at(-1) });
  const patterns = await context.db
    .select()
    .from(leaveWorkPatterns)
    .where(buildRequestFilter(context, leaveWorkPatterns, requests));
  const patternByRequestId = new Map(patterns.map(pattern => [pattern.leaveRequestId, pattern]));

  return requests.map(request => ({
    ...request,
    calendar: { ...patternByRequestId.get(request.id), holidays, weekStart: context.org.weekStart },
  }));
}

/** Replaces the stored dates of each request with its `chargedDates`. */
export async function saveChargedDates(context, requests) {
  const rows = requests.flatMap(({ id, orgId, memberId, chargedDates }) =>
    chargedDates.map(chargedDate => ({ ...chargedDate, orgId, memberId, leaveRequestId: id })),
  );
  await context.db.delete(leaveDates).where(buildRequestFilter(context, leaveDates, requests));
  await insertRows(context, leaveDates, rows);
}

export async function saveWorkPattern({ db, org }, requestId, { shiftDates, weekdayPeriods }) {
  await db
    .insert(leaveWorkPatterns)
    .values({ orgId: org.id, leaveRequestId: requestId, shiftDates, weekdayPeriods })
    .onConflictDoUpdate({ target: leaveWorkPatterns.leaveRequestId, set: { weekdayPeriods } });
}
