import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineDecimalColumn, defineIdColumn, defineInstantColumn } from '../../db/columns.js';
import { leaveRequests } from '../leaveRequests/tables.js';
import { defineMemberIdColumn } from '../members/tables.js';
import { defineOrgIdColumn } from '../orgs/tables.js';

const defineDaysColumn = () => defineDecimalColumn(14, 6).notNull();

export const leaveTypes = pgTable(
  'leave_types',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    name: text().notNull(),
    paid: boolean().notNull(),
    accrualDaysPerMonth: defineDaysColumn(),
    capDays: defineDaysColumn(),
    carryOver: boolean().notNull().default(true),
    requiresBalance: boolean().notNull().default(true),
    createdAt: defineInstantColumn().notNull(),
    archivedAt: defineInstantColumn(),
  },
  table => [uniqueIndex('leave_types_name_index').on(table.orgId, sql`lower(name)`)],
);

export const ledgerEntryKind = pgEnum('ledger_entry_kind', [
  'adjustment',
  'request',
  'approval',
  'denial',
  'cancellation',
  'shortening',
  'recount',
]);

/** Append-only. Each of the three day columns is a signed change to the balance field of its name. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    memberId: defineMemberIdColumn().notNull(),
    leaveTypeId: uuid()
      .notNull()
      .references(() => leaveTypes.id),
    kind: ledgerEntryKind().notNull(),
    date: date().notNull(),
    accruedDays: defineDaysColumn().default(0),
    usedDays: defineDaysColumn().default(0),
    pendingDays: defineDaysColumn().default(0),
    actorId: defineMemberIdColumn(),
    leaveRequestId: uuid().references(() => leaveRequests.id),
    reason: text().notNull().default(''),
    createdAt: defineInstantColumn().notNull(),
  },
  table => [index().on(table.memberId, table.leaveTypeId, table.date)],
);
