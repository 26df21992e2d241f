import { calculateBalance, roundDays } from '@hourwell/domain/leave/balance';
import { and, eq, sql } from 'drizzle-orm';
import { ConflictError } from '../../errors.js';
import { getToday } from '../orgs/calendar.js';
import { ledgerEntries } from './tables.js';

const sumColumn = column => sql`coalesce(sum(${column}), 0)`.mapWith(Number);

export const ledgerSumFields = {
  accruedDays: sumColumn(ledgerEntries.accruedDays),
  usedDays: sumColumn(ledgerEntries.usedDays),
  pendingDays: sumColumn(ledgerEntries.pendingDays),
};

async function sumEntries({ db, org }, { memberId, leaveTypeId }, filter) {
  const [sums] = await db
    .select(ledgerSumFields)
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.orgId, org.id),
        eq(ledgerEntries.memberId, memberId),
        eq(ledgerEntries.leaveTypeId, leaveTypeId),
        filter,
      ),
    );
  return sums;
}

export async function getBalance(context, { memberId, leaveTypeId }) {
  return calculateBalance(await sumEntries(context, { memberId, leaveTypeId }));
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

export async function insertLedgerEntry(context, fields) {
  const [entry] = await context.db
    .insert(ledgerEntries)
    .values({
      orgId: context.org.id,
      actorId: context.actor.id,
      date: getToday(context),
      createdAt: context.clock.now(),
      ...fields,
    })
    .returning();
  return entry;
}

/**
 * Appends the entry of `kind` that makes the ledger agree with the request's current `state` and
 * `days`. Call it after each change of a request, while holding the member's lock.
 */
export async function postRequestEntry(context, request, kind) {
  const posted = await sumEntries(context, request, eq(ledgerEntries.leaveRequestId, request.id));

  await insertLedgerEntry(context, {
    kind,
    memberId: request.memberId,
    leaveTypeId: request.leaveTypeId,
    leaveRequestId: request.id,
    pendingDays: (request.state === 'pending' ? request.days : 0) - posted.pendingDays,
    usedDays: (request.state === 'approved' ? request.days : 0) - posted.usedDays,
  });
}
