import { EMPTY_TOTALS } from '@hourwell/domain/leave/balance';
import { and, eq, sql } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { ledgerEntries } from './tables.js';

export function getAccountKey({ memberId, leaveTypeId }) {
  return `${memberId}:${leaveTypeId}`;
}

/** Matches the rows of `table` for one account. */
export function matchAccount({ org }, table, { memberId, leaveTypeId }) {
  return and(
    eq(table.orgId, org.id),
    eq(table.leaveTypeId, leaveTypeId),
    eq(table.memberId, memberId),
  );
}

/** Matches the rows of `table` for each pairing of a member and a leave type of `accounts`. */
export function matchAccounts({ org }, table, accounts) {
  const listDistinct = field => [...new Set(accounts.map(account => account[field]))];
  return and(
    eq(table.orgId, org.id),
    matchAny(table.leaveTypeId, listDistinct('leaveTypeId')),
    matchAny(table.memberId, listDistinct('memberId')),
  );
}

/** Returns the totals of the entries that match `filter`, in the order of `accounts`. */
export async function listLedgerTotals(context, accounts, filter) {
  const { memberId, leaveTypeId, accruedDays, usedDays, pendingDays } = ledgerEntries;
  const sumColumn = column => sql`sum(${column})`.mapWith(Number);
  const rows = await context.db
    .select({
      memberId,
      leaveTypeId,
      accruedDays: sumColumn(accruedDays),
      usedDays: sumColumn(usedDays),
      pendingDays: sumColumn(pendingDays),
    })
    .from(ledgerEntries)
    .where(and(matchAccounts(context, ledgerEntries, accounts), filter))
    .groupBy(leaveTypeId, memberId);

  const totalsByKey = new Map(rows.map(row => [getAccountKey(row), row]));
  return accounts.map(account => totalsByKey.get(getAccountKey(account)) ?? EMPTY_TOTALS);
}

/** Returns the `ledger_entries` row for `entry`. Its actor is the context's unless it names one. */
export function buildEntryRow({ org, actor, clock }, { memberId, leaveTypeId }, entry) {
  return {
    orgId: org.id,
    memberId,
    leaveTypeId,
    actorId: actor?.id,
    createdAt: clock.now(),
    ...entry,
  };
}
