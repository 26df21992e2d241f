// An account is one member's ledger for one leave type. Its fields are listed in the domain
// package's `leave/accrual.js`.
import { groupBy } from '@hourwell/domain/collections';
import { and, eq, gte, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { members } from '../members/tables.js';
import { getAccountIds, getAccountKey, listLedgerTotals, matchAccounts } from './entries.js';
import { bookedDates, leaveAccounts, leaveTypes } from './tables.js';

/** The terms that apply to a member. An archived type accrues nothing. */
export const accountTerms = {
  accrualDaysPerMonth: sql`case when ${leaveTypes.archivedAt} is not null then 0 else
    coalesce(${leaveAccounts.accrualDaysPerMonth}, ${leaveTypes.accrualDaysPerMonth})
  end`.mapWith(Number),
  capDays: sql`coalesce(${leaveAccounts.capDays}, ${leaveTypes.capDays})`.mapWith(Number),
};

const accountFields = {
  memberId: members.id,
  fullName: members.fullName,
  hoursPerDay: members.hoursPerDay,
  leaveTypeId: leaveTypes.id,
  leaveTypeName: leaveTypes.name,
  requiresBalance: leaveTypes.requiresBalance,
  carryOver: leaveTypes.carryOver,
  ...accountTerms,
  ownAccrualDaysPerMonth: leaveAccounts.accrualDaysPerMonth,
  ownCapDays: leaveAccounts.capDays,
  startDate: sql`greatest(${members.hireDate}, ${leaveTypes.accrualStartDate})`,
  endDate: members.deactivationDate,
  settledMonth: leaveAccounts.settledMonth,
  notifiedLossDate: leaveAccounts.notifiedLossDate,
};

/** Selects one row for each member and leave type. */
export function selectAccountRows({ db, org }, fields = accountFields) {
  return db
    .select(fields)
    .from(members)
    .innerJoin(leaveTypes, and(eq(leaveTypes.orgId, org.id), eq(members.orgId, org.id)))
    .leftJoin(
      leaveAccounts,
      and(eq(leaveAccounts.memberId, members.id), eq(leaveAccounts.leaveTypeId, leaveTypes.id)),
    );
}

const queryBookedDates = definePreparedQuery(
  'booked_dates',
  (context, { fromDate, ...accountIds }) => {
    const { memberId, leaveTypeId, date, days } = bookedDates;
    return context.db
      .select({ memberId, leaveTypeId, date, days })
      .from(bookedDates)
      .where(and(matchAccounts(context, bookedDates, accountIds), gte(date, fromDate)));
  },
);

async function getBookedDatesByKey(context, accountRows) {
  const [fromDate] = accountRows
    .map(row => (row.settledMonth ? `${row.settledMonth}-01` : row.startDate))
    .sort();
  const rows = await queryBookedDates(context, { ...getAccountIds(accountRows), fromDate });
  return groupBy(rows, getAccountKey);
}

/** Completes rows of `selectAccountRows` in place with their totals and booked dates. */
export async function loadAccounts(context, accountRows) {
  if (accountRows.length === 0) {
    return [];
  }

  const totals = await listLedgerTotals(context, accountRows);
  const bookedDatesByKey = await getBookedDatesByKey(context, accountRows);
  return accountRows.map((row, index) =>
    Object.assign(row, totals[index], {
      bookedDates: bookedDatesByKey.get(getAccountKey(row)) ?? [],
    }),
  );
}

/** Sets the same `fields` on the `leave_accounts` row of each of `accounts`, creating it if needed. */
export async function saveAccountFields({ db, org }, accounts, fields) {
  if (accounts.length === 0) {
    return;
  }

  const rows = accounts.map(({ memberId, leaveTypeId }) => ({
    orgId: org.id,
    memberId,
    leaveTypeId,
    ...fields,
  }));
  await db
    .insert(leaveAccounts)
    .values(rows)
    .onConflictDoUpdate({
      target: [leaveAccounts.memberId, leaveAccounts.leaveTypeId],
      set: fields,
    });
}
