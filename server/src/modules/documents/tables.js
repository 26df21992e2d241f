import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { defineBinaryColumn, defineIdColumn, defineInstantColumn } from '../../db/columns.js';
import { defineMemberIdColumn } from '../members/tables.js';
import { defineOrgIdColumn } from '../orgs/tables.js';

export const documents = pgTable(
  'documents',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    memberId: defineMemberIdColumn().notNull(),
    uploaderId: defineMemberIdColumn().notNull(),
    fileName: text().notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    content: defineBinaryColumn().notNull(),
    createdAt: defineInstantColumn().notNull(),
  },
  table => [index().on(table.memberId, table.createdAt, table.id)],
);
