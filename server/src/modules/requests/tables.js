import { REQUEST_KINDS } from '@hourwell/domain/requests/schemas';
import { date, index, jsonb, pgEnum, pgTable } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns.js';
import { defineRequestColumns } from '../approvals/tables.js';
import { defineMemberIdColumn } from '../members/tables.js';

export const requestKind = pgEnum('request_kind', REQUEST_KINDS);

export const requests = pgTable(
  'requests',
  {
    ...defineRequestColumns(),
    kind: requestKind().notNull(),
    payload: jsonb().notNull(),
    // The punch or shifts as they were when the request was filed.
    snapshot: jsonb(),
    // The earliest date of the punch or shifts that the request concerns.
    date: date().notNull(),
    // The other member of a swap, and when they accepted it.
    colleagueId: defineMemberIdColumn(),
    acceptedAt: defineInstantColumn(),
  },
  table => [
    index().on(table.memberId, table.createdAt, table.id),
    index().on(table.orgId, table.createdAt, table.id),
    index().on(table.orgId, table.state, table.date),
    index().on(table.orgId, table.decidedAt, table.id),
    index().on(table.colleagueId),
  ],
);
