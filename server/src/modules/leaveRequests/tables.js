import { HALF_DAY_PARTS } from '@hourwell/domain/leaveRequests/schemas';
import {
  boolean,
  date,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineDecimalColumn, defineIdColumn, defineInstantColumn } from '../../db/columns.js';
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
    remindedAt: defineInstantColumn(),
  },
  table => [
    index().on(table.memberId, table.startDate),
    index().on(table.leaveTypeId),
    index().on(table.orgId, table.startDate, table.id),
    index().on(table.orgId, table.state, table.startDate),
    index().on(table.orgId, table.endDate, table.startDate),
    index().on(table.orgId, table.decidedAt, table.id),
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

/** The shifts and weekdays that a request was counted with. A recount reads these, not the schedule. */
export const leaveWorkPatterns = pgTable('leave_work_patterns', {
  leaveRequestId: uuid()
    .primaryKey()
    .references(() => leaveRequests.id),
  orgId: defineOrgIdColumn(),
  shiftDates: jsonb().notNull(),
  weekdayPeriods: jsonb().notNull(),
});

export const leaveEventKind = pgEnum('leave_event_kind', [
  'submitted',
  'recorded',
  'approved',
  'denied',
  'cancelled',
  'shortened',
  'recounted',
]);

/** A request's timeline. `days` is the request's total after the event. */
export const leaveEvents = pgTable(
  'leave_events',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    leaveRequestId: uuid()
      .notNull()
      .references(() => leaveRequests.id),
    kind: leaveEventKind().notNull(),
    days: defineDecimalColumn(4, 1).notNull(),
    comment: text().notNull().default(''),
    actorId: defineMemberIdColumn(),
    createdAt: defineInstantColumn().notNull(),
  },
  table => [index().on(table.leaveRequestId)],
);
