import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineDecimalColumn, defineIdColumn, defineInstantColumn } from '../../db/columns.js';
import { leaveRequests } from '../leaveRequests/tables.js';
import { defineMemberIdColumn } from '../members/tables.js';
import { defineOrgIdColumn } from '../orgs/tables.js';

const defineDaysColumn = () => defineDecimalColumn(14, 6);
const defineChangeColumn = () => defineDaysColumn().notNull().default(0);

export const leavePolicies = pgTable('leave_policies', {
  orgId: defineOrgIdColumn().primaryKey(),
  text: text().notNull(),
  updatedAt: defineInstantColumn().notNull(),
});

export const leaveTypes = pgTable(
  'leave_types',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    name: text().notNull(),
    paid: boolean().notNull(),
    accrualDaysPerMonth: defineDaysColumn().notNull(),
    capDays: defineDaysColumn().notNull(),
    carryOver: boolean().notNull().default(true),
    requiresBalance: boolean().notNull().default(true),
    // The 1st of the month in which the type was created, in the organization's time zone.
    accrualStartDate: date().notNull(),
    createdAt: defineInstantColumn().notNull(),
    archivedAt: defineInstantColumn(),
  },
  table => [uniqueIndex('leave_types_name_index').on(table.orgId, sql`lower(name)`)],
);

/** Each table has an index that starts with `leaveTypeId`, which deleting a leave type needs. */
function defineAccountKeyColumns() {
  return {
    orgId: defineOrgIdColumn(),
    memberId: defineMemberIdColumn().notNull(),
    leaveTypeId: uuid()
      .notNull()
      .references(() => leaveTypes.id),
  };
}

/** A member's settings and progress for one leave type. It holds no balance, and may be absent. */
export const leaveAccounts = pgTable(
  'leave_accounts',
  {
    ...defineAccountKeyColumns(),
    // The member's own terms. Null follows the leave type.
    accrualDaysPerMonth: defineDaysColumn(),
    capDays: defineDaysColumn(),
    // The last month (YYYY-MM) whose expiry and accrual are in the ledger.
    settledMonth: text(),
    // The date of the last upcoming loss that the member was notified of.
    notifiedLossDate: date(),
  },
  table => [primaryKey({ columns: [table.leaveTypeId, table.memberId] })],
);

export const ledgerEntryKind = pgEnum('ledger_entry_kind', [
  'accrual',
  'expiry',
  'late_expiry',
  'opening',
  'correction',
  'adjustment',
  'request',
  'approval',
  'denial',
  'cancellation',
  'shortening',
  'recount',
]);

/** Append-only. `accruedDays`, `usedDays` and `pendingDays` are signed changes to those totals. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: defineIdColumn(),
    ...defineAccountKeyColumns(),
    kind: ledgerEntryKind().notNull(),
    date: date().notNull(),
    accruedDays: defineChangeColumn(),
    usedDays: defineChangeColumn(),
    pendingDays: defineChangeColumn(),
    // The change to the available days.
    days: defineDaysColumn()
      .notNull()
      .generatedAlwaysAs(sql`accrued_days - used_days - pending_days`),
    withheldDays: defineChangeColumn(),
    // For an accrual: the highest total of accrued days that the cap allowed.
    accrualLimitDays: defineDaysColumn(),
    // For an opening balance: the figure that it set.
    openingDays: defineDaysColumn(),
    actorId: defineMemberIdColumn(),
    leaveRequestId: uuid().references(() => leaveRequests.id),
    correctedEntryId: uuid().references(() => ledgerEntries.id),
    reason: text().notNull().default(''),
    createdAt: defineInstantColumn().notNull(),
  },
  table => [
    // The trailing columns let PostgreSQL sum a ledger from the index alone.
    index('ledger_entries_totals_index').on(
      table.leaveTypeId,
      table.orgId,
      table.memberId,
      table.date,
      table.days,
      table.accruedDays,
      table.usedDays,
      table.pendingDays,
    ),
    uniqueIndex('ledger_entries_once_a_month_index')
      .on(table.memberId, table.leaveTypeId, table.kind, sql`date_trunc('month', date::timestamp)`)
      .where(sql`kind in ('accrual', 'expiry')`),
  ],
);

/**
 * The dates of the ledger's used days. `leave_dates` changes before a request's entry is posted,
 * whereas the accruals due by then depend on the dates as they were.
 */
export const bookedDates = pgTable(
  'booked_dates',
  {
    ...defineAccountKeyColumns(),
    leaveRequestId: uuid()
      .notNull()
      .references(() => leaveRequests.id),
    date: date().notNull(),
    days: defineDaysColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.leaveRequestId, table.date] }),
    index('booked_dates_totals_index').on(
      table.leaveTypeId,
      table.orgId,
      table.memberId,
      table.date,
      table.days,
    ),
  ],
);
