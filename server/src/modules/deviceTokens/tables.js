import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../auth/tables.js';
import { defineMemberIdColumn } from '../members/tables.js';
import { defineOrgIdColumn } from '../orgs/tables.js';

export const deviceTokens = pgTable(
  'device_tokens',
  {
    token: text().primaryKey(),
    orgId: defineOrgIdColumn(),
    memberId: defineMemberIdColumn().notNull(),
    // Sign-out, revocation and expiry all delete the session, and with it the token.
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    platform: text().notNull(),
  },
  table => [index().on(table.sessionId)],
);
