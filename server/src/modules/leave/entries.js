import { EMPTY_TOTALS } from '@hourwell/domain/leave/balance';
import { and, eq, lte, sql } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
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

export function getAccountIds(accounts) {
  const listDistinct = field => [...new Set(accounts.map(account => account[field]))];
  return { memberIds: listDistinct('memberId'), leaveTypeIds: listDistinct('leaveTypeId') };
}

/** Matches the rows of `table` for each pairing of a member and a leave type. */
export function matchAccounts({ org }, table, { memberIds, leaveTypeIds }) {
  return and(
    eq(table.orgId, org.id),
    matchAny(table.leaveTypeId, leaveTypeIds),
    matchAny(table.memberId, memberIds),
  );
}

const queryLedgerTotals = definePreparedQuery(
  'ledger_totals',
  (context, { throughDate, ...accountIds }) => {
    const { memberId, leaveTypeId, date, accruedDays, usedDays, pendingDays } = ledgerEntries;
    const sumColumn = column => sql`sum(${column})`.mapWith(Number);
    return context.db
      .select({
        memberId,
        leaveTypeId,
        accruedDays: sumColumn(accruedDays),
        usedDays: sumColumn(usedDays),
        pendingDays: sumColumn(pendingDays),
      })
      .from(ledgerEntries)
      .where(and(matchAccounts(context, ledgerEntries, accountIds), lte(date, throughDate)))
      .groupBy(leaveTypeId, memberId);
  },
);

/** Returns the totals of the entries up to `throughDate`, in the order of `accounts`. */
export async function listLedgerTotals(context, accounts, throughDate = 'infinity') {
  const rows = await queryLedgerTotals(context, { ...getAccountIds(accounts), throughDate });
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
