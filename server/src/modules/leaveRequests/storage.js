import { groupBy } from '@hourwell/domain/collections';
import { ACTIVE_STATES } from '@hourwell/domain/leaveRequests/rules';
import { and, eq, gte, inArray, lte, sql } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { insertRows } from '../../db/insertion.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { listHolidaysInRange } from '../holidays/lookup.js';
import { leaveDates, leaveRequests, leaveWorkPatterns } from './tables.js';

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

/** Selects the rows of `table` that belong to `requests`. */
export function buildRequestFilter({ org }, table, requests) {
  const requestIds = requests.map(request => request.id);
  return and(eq(table.orgId, org.id), matchAny(table.leaveRequestId, requestIds));
}

const queryChargedDates = definePreparedQuery('charged_dates', ({ db, org }, { requestIds }) =>
  db
    .select()
    .from(leaveDates)
    .where(and(eq(leaveDates.orgId, org.id), matchAny(leaveDates.leaveRequestId, requestIds)))
    .orderBy(leaveDates.date),
);

/** Returns `requests`, each with its stored `chargedDates`. */
export async function attachChargedDates(context, requests) {
  if (requests.length === 0) {
    return [];
  }

  const requestIds = requests.map(request => request.id);
  const rows = await queryChargedDates(context, { requestIds });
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

export async function insertChargedDates(context, requests) {
  const rows = requests.flatMap(({ id, orgId, memberId, chargedDates }) =>
    chargedDates.map(chargedDate => ({ ...chargedDate, orgId, memberId, leaveRequestId: id })),
  );
  await insertRows(context, leaveDates, rows);
}

/** Replaces the stored dates of each request with its `chargedDates`. */
export async function saveChargedDates(context, requests) {
  await context.db.delete(leaveDates).where(buildRequestFilter(context, leaveDates, requests));
  await insertChargedDates(context, requests);
}

export async function insertWorkPatterns(context, requests) {
  const rows = requests.map(({ id, orgId, calendar: { shiftDates, weekdayPeriods } }) => ({
    orgId,
    leaveRequestId: id,
    shiftDates,
    weekdayPeriods,
  }));
  await insertRows(context, leaveWorkPatterns, rows);
}

/** Replaces the stored work pattern of each request with that of its `calendar`. */
export async function saveWorkPatterns(context, requests) {
  const filter = buildRequestFilter(context, leaveWorkPatterns, requests);
  await context.db.delete(leaveWorkPatterns).where(filter);
  await insertWorkPatterns(context, requests);
}

/** Stores each request's `days`. */
export async function saveRequestDays({ db, org }, requests) {
  const rows = JSON.stringify(requests, ['id', 'days']);
  await db
    .update(leaveRequests)
    .set({ days: sql`updated.days` })
    .from(sql`json_to_recordset(${rows}) as updated(id uuid, days numeric)`)
    .where(and(eq(leaveRequests.orgId, org.id), eq(leaveRequests.id, sql`updated.id`)));
}
