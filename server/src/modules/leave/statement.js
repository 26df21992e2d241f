import { calculateBalance } from '@hourwell/domain/leave/balance';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { selectPage } from '../../db/pagination.js';
import { leaveRequests } from '../leaveRequests/tables.js';
import { getPermittedMember } from '../members/access.js';
import { members } from '../members/tables.js';
import { matchAccount } from './entries.js';
import { getSettledAccount } from './settlement.js';
import { ledgerEntries } from './tables.js';

/** Returns the app path of an account's statement. */
export function getStatementLink({ memberId, leaveTypeId }) {
  return `/leave/statement/${memberId}/${leaveTypeId}`;
}

function selectRunningTotals(context, account) {
  const { id, date, accruedDays, usedDays, pendingDays } = ledgerEntries;
  const accumulate = column => sql`sum(${column}) over (order by ${date}, ${id})`.mapWith(Number);
  return context.db
    .select({
      id,
      accruedDays: accumulate(accruedDays).as('total_accrued_days'),
      usedDays: accumulate(usedDays).as('total_used_days'),
      pendingDays: accumulate(pendingDays).as('total_pending_days'),
    })
    .from(ledgerEntries)
    .where(matchAccount(context, ledgerEntries, account))
    .as('running_totals');
}

function selectStatementRows(context, account) {
  const runningTotals = selectRunningTotals(context, account);
  const { accruedDays, usedDays, pendingDays } = runningTotals;
  const correctedEntries = alias(ledgerEntries, 'corrected_entries');

  return context.db
    .select({
      ...getTableColumns(ledgerEntries),
      actorName: members.fullName,
      correctedKind: correctedEntries.kind,
      leaveStartDate: leaveRequests.startDate,
      leaveEndDate: leaveRequests.endDate,
      totals: { accruedDays, usedDays, pendingDays },
    })
    .from(ledgerEntries)
    .innerJoin(runningTotals, eq(runningTotals.id, ledgerEntries.id))
    .leftJoin(members, eq(members.id, ledgerEntries.actorId))
    .leftJoin(correctedEntries, eq(correctedEntries.id, ledgerEntries.correctedEntryId))
    .leftJoin(leaveRequests, eq(leaveRequests.id, ledgerEntries.leaveRequestId));
}

/** Lists a ledger newest first. Each entry's `availableDays` is the running total after it. */
export async function listStatementEntries(context, query) {
  await getPermittedMember(context, 'records.read', query.memberId);
  const account = await getSettledAccount(context, query);

  const page = await selectPage(selectStatementRows(context, account), {
    sortKey: { date: ledgerEntries.date, id: ledgerEntries.id },
    descending: true,
    page: query,
  });
  const items = page.items.map(({ totals, ...entry }) => ({
    ...entry,
    availableDays: calculateBalance(totals).availableDays,
  }));
  return { ...page, items };
}
