import { calculateBalance, roundDays } from '@hourwell/domain/leave/balance';
import { listRequestEntries } from '@hourwell/domain/leave/requestEntries';
import { and, eq, max } from 'drizzle-orm';
import { insertRows } from '../../db/insertion.js';
import { ConflictError } from '../../errors.js';
import { leaveDates } from '../leaveRequests/tables.js';
import { getToday } from '../orgs/calendar.js';
import { buildEntryRow, matchAccount } from './entries.js';
import { getSettledAccount, settleAccruals } from './settlement.js';
import { bookedDates, ledgerEntries } from './tables.js';

/** Works inside or outside a transaction. Checks no permission. */
export async function getBalance(context, { memberId, leaveTypeId }) {
  return calculateBalance(await getSettledAccount(context, { memberId, leaveTypeId }));
}

export function assertDaysAvailable({ availableDays }, days) {
  const missingDays = roundDays(days - availableDays);
  if (missingDays > 0) {
    throw new ConflictError(
      'insufficient_balance',
      `The change needs ${days} days, but availableDays is ${availableDays}.`,
      { days, availableDays, missingDays },
    );
  }
}

/**
 * Appends the entry of `kind` that makes the ledger agree with the request's current `state` and
 * `days`. Call it after saving each change of a request and its dates, under the member's lock.
 */
export async function postRequestEntry(context, request, kind) {
  await settleAccruals(context, [request.memberId]);

  const entries = listRequestEntries({
    request,
    kind,
    postedEntries: await listPostedEntries(context, request),
    lastExpiryDate: await getLastExpiryDate(context, request),
  });
  const source = { leaveRequestId: request.id, date: getToday(context) };
  const rows = entries.map(entry => buildEntryRow(context, request, { ...entry, ...source }));
  await insertRows(context, ledgerEntries, rows);
  await replaceBookedDates(context, request);
}

function listPostedEntries(context, request) {
  const isOfRequest = eq(ledgerEntries.leaveRequestId, request.id);
  return context.db
    .select()
    .from(ledgerEntries)
    .where(and(matchAccount(context, ledgerEntries, request), isOfRequest));
}

async function getLastExpiryDate(context, request) {
  const [{ date }] = await context.db
    .select({ date: max(ledgerEntries.date) })
    .from(ledgerEntries)
    .where(and(matchAccount(context, ledgerEntries, request), eq(ledgerEntries.kind, 'expiry')));
  return date;
}

async function replaceBookedDates(context, { id, state, leaveTypeId }) {
  const { db, org } = context;
  const matchRequest = table => and(eq(table.orgId, org.id), eq(table.leaveRequestId, id));

  await db.delete(bookedDates).where(matchRequest(bookedDates));
  if (state === 'approved') {
    const chargedDates = await db.select().from(leaveDates).where(matchRequest(leaveDates));
    const rows = chargedDates.map(chargedDate => ({ ...chargedDate, leaveTypeId }));
    await insertRows(context, bookedDates, rows);
  }
}
