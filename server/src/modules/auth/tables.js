import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../../db/columns.js';
import { members, users } from '../members/tables.js';

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: defineInstantColumn().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: defineIdColumn(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    memberId: uuid().references(() => members.id),
    expiresAt: defineInstantColumn().notNull(),
  },
  table => [index().on(table.userId), index().on(table.memberId)],
);

/** Read and written by rate-limiter-flexible, which relies on this column order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
