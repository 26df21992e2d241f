import { jsonb, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { defineDecimalColumn, defineIdColumn, defineInstantColumn } from '../../db/columns.js';

export const orgs = pgTable('orgs', {
  id: defineIdColumn(),
  name: text().notNull(),
  timezone: text().notNull(),
  currency: text().notNull(),
  weekStart: smallint().notNull(),
  overtimeWeeklyHours: defineDecimalColumn(5, 2).notNull().default(40),
  overtimeMultiplier: defineDecimalColumn(5, 3).notNull().default(1.5),
  taxRatePct: defineDecimalColumn(7, 4),
  disabilityRatePct: defineDecimalColumn(7, 4),
  // Maps each rate and overtime setting to the latest date on which its value was replaced.
  payChangeDates: jsonb().notNull().default({}),
  createdAt: defineInstantColumn().notNull(),
});

export function defineOrgIdColumn() {
  return uuid()
    .notNull()
    .references(() => orgs.id);
}
