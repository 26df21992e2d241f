import { REPORT_TYPES } from '@hourwell/domain/reports/schemas';
import {
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../../db/columns.js';
import { defineMemberIdColumn } from '../members/tables.js';
import { defineOrgIdColumn } from '../orgs/tables.js';

export const reportType = pgEnum('report_type', REPORT_TYPES);

/** A forwarded report. Neither it nor its items are ever updated. */
export const reportShares = pgTable(
  'report_shares',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    type: reportType().notNull(),
    range: jsonb().notNull(),
    // The report without its items.
    snapshot: jsonb().notNull(),
    senderId: defineMemberIdColumn().notNull(),
    recipientIds: uuid().array().notNull(),
    note: text().notNull(),
    sentAt: defineInstantColumn().notNull(),
  },
  table => [index().on(table.orgId, table.sentAt, table.id)],
);

/** One row for each item of a snapshot, so that a page is read without the rest. */
export const reportShareItems = pgTable(
  'report_share_items',
  {
    orgId: defineOrgIdColumn(),
    shareId: uuid()
      .notNull()
      .references(() => reportShares.id),
    itemIndex: integer().notNull(),
    item: jsonb().notNull(),
  },
  table => [primaryKey({ columns: [table.shareId, table.itemIndex] })],
);
