import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../../db/columns.js';
import { defineMemberIdColumn } from '../members/tables.js';
import { defineOrgIdColumn } from '../orgs/tables.js';

export const shiftState = pgEnum('shift_state', ['draft', 'published']);

/** The migration `exclusion_constraints` keeps one member's shifts from overlapping. */
export const shifts = pgTable(
  'shifts',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    memberId: defineMemberIdColumn().notNull(),
    start: defineInstantColumn().notNull(),
    end: defineInstantColumn().notNull(),
    breakMin: integer().notNull(),
    label: text().notNull(),
    weekKey: text().notNull(),
    state: shiftState().notNull().default('draft'),
  },
  table => [
    index().on(table.memberId, table.start),
    // The trailing columns let the attendance board read an organization's day from the index alone.
    index('shifts_by_start_index').on(
      table.orgId,
      table.start,
      table.id,
      table.end,
      table.state,
      table.memberId,
    ),
    check('shifts_order_check', sql`"end" > start`),
  ],
);
