import { REQUEST_KINDS } from '@hourwell/domain/requests/schemas';
import { date, index, jsonb, pgEnum, pgTable } from 'drizzle-orm/pg-core';
import { defineRequestColumns } from '../approvals/tables.js';

export const requestKind = pgEnum('request_kind', REQUEST_KINDS);

export const requests = pgTable(
  'requests',
  {
    ...defineRequestColumns(),
    kind: requestKind().notNull(),
    payload: jsonb().notNull(),
    // The punch or shifts as they were when the request was filed.
    snapshot: jsonb(),
    // The date of the punch or shift that the request concerns.
    date: date().notNull(),
  },
  table => [
    index().on(table.memberId, table.createdAt, table.id),
    index().on(table.orgId, table.createdAt, table.id),
    index().on(table.orgId, table.state, table.date),
  ],
);
