import { HALF_DAY_PARTS } from '@hourwell/domain/leaveRequests/schemas';
import { boolean, date, index, pgEnum, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { defineDecimalColumn } from '../../db/columns.js';
import { defineRequestColumns } from '../approvals/tables.js';
import { leaveTypes } from '../leave/tables.js';
import { defineMemberIdColumn } from '../members/tables.js';
import { defineOrgIdColumn } from '../orgs/tables.js';

export const halfDayPart = pgEnum('half_day_part', HALF_DAY_PARTS);

export const leaveRequests = pgTable(
  'leave_requests',
  {
    ...defineRequestColumns(),
    leaveTypeId: uuid()
      .notNull()
      .references(() => leaveTypes.id),
    startDate: date().notNull(),
    endDate: date().notNull(),
    halfDay: boolean().notNull(),
    halfDayPart: halfDayPart(),
    days: defineDecimalColumn(4, 1).notNull(),
  },
  table => [
    index().on(table.memberId, table.startDate),
    index().on(table.orgId, table.state, table.startDate),
  ],
);

/** The dates that a request charges, whatever its state. */
export const leaveDates = pgTable(
  'leave_dates',
  {
    orgId: defineOrgIdColumn(),
    memberId: defineMemberIdColumn().notNull(),
    leaveRequestId: uuid()
      .notNull()
      .references(() => leaveRequests.id),
    date: date().notNull(),
    days: defineDecimalColumn(2, 1).notNull(),
  },
  table => [
    primaryKey({ columns: [table.leaveRequestId, table.date] }),
    index().on(table.memberId, table.date),
    index().on(table.orgId, table.date),
  ],
);
