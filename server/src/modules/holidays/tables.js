import { date, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { defineIdColumn } from '../../db/columns.js';
import { defineOrgIdColumn } from '../orgs/tables.js';

export const holidays = pgTable(
  'holidays',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    date: date().notNull(),
    name: text().notNull(),
  },
  table => [uniqueIndex().on(table.orgId, table.date)],
);
