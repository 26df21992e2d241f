import { PERIODS_PER_YEAR_SCALE } from '@hourwell/domain/payroll/periods';
import { PERIOD_STATES } from '@hourwell/domain/payroll/schemas';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineDecimalColumn, defineIdColumn, defineInstantColumn } from '../../db/columns.js';
import { defineMemberIdColumn } from '../members/tables.js';
import { defineOrgIdColumn } from '../orgs/tables.js';

export const payPeriodState = pgEnum('pay_period_state', PERIOD_STATES);

/** The exclusion constraint pay_periods_no_overlap is in the migrations. */
export const payPeriods = pgTable(
  'pay_periods',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    start: date().notNull(),
    end: date().notNull(),
    periodsPerYear: defineDecimalColumn(13, PERIODS_PER_YEAR_SCALE).notNull(),
    state: payPeriodState().notNull().default('draft'),
    finalizerId: defineMemberIdColumn(),
    finalizedAt: defineInstantColumn(),
  },
  table => [
    index().on(table.orgId, table.start),
    check('pay_periods_order_check', sql`"end" >= "start"`),
  ],
);

export const payslips = pgTable(
  'payslips',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    periodId: uuid()
      .notNull()
      .references(() => payPeriods.id, { onDelete: 'cascade' }),
    memberId: defineMemberIdColumn().notNull(),
    bonus: defineDecimalColumn(15, 2).notNull().default(0),
    bonusDirectDeposit: boolean().notNull().default(false),
    grossAdjustment: defineDecimalColumn(15, 2).notNull().default(0),
    adjustmentReason: text().notNull().default(''),
    // The rates, durations and amounts as they were finalized. Null in a draft.
    statement: jsonb(),
    // The changed durations that a later period has already reported and settled.
    reconciledTime: jsonb(),
  },
  table => [uniqueIndex().on(table.periodId, table.memberId), index().on(table.memberId)],
);
