import { MESSAGE_AUDIENCES } from '@hourwell/domain/messages/schemas';
import {
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../../db/columns.js';
import { defineMemberIdColumn } from '../members/tables.js';
import { defineOrgIdColumn } from '../orgs/tables.js';

export const messageAudience = pgEnum('message_audience', MESSAGE_AUDIENCES);

/** An announcement with its replies, or all direct messages between two members. */
export const threads = pgTable(
  'threads',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    audience: messageAudience().notNull(),
    // A team or a member, by `audience`. A thread outlives its team, so there is no foreign key.
    targetId: uuid(),
    authorId: defineMemberIdColumn().notNull(),
    // The start of the first message.
    excerpt: text().notNull(),
    messageCount: integer().notNull().default(0),
    lastSentAt: defineInstantColumn().notNull(),
  },
  table => [
    index().on(table.orgId, table.audience, table.lastSentAt),
    index().on(table.authorId),
    index().on(table.targetId),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    threadId: defineThreadIdColumn(),
    // Counts from 1 within the thread, without gaps.
    sequenceNumber: integer().notNull(),
    audience: messageAudience().notNull(),
    targetId: uuid(),
    senderId: defineMemberIdColumn().notNull(),
    body: text().notNull(),
    sentAt: defineInstantColumn().notNull(),
  },
  table => [uniqueIndex().on(table.threadId, table.sequenceNumber)],
);

/** How far a member has read a thread, and which of its messages was last e-mailed to them. */
export const threadMarkers = pgTable(
  'thread_markers',
  {
    orgId: defineOrgIdColumn(),
    threadId: defineThreadIdColumn(),
    memberId: defineMemberIdColumn().notNull(),
    lastReadNumber: integer().notNull().default(0),
    lastEmailedNumber: integer().notNull().default(0),
    emailedAt: defineInstantColumn(),
  },
  table => [
    primaryKey({ columns: [table.threadId, table.memberId] }),
    index().on(table.threadId, table.lastReadNumber),
  ],
);

function defineThreadIdColumn() {
  return uuid()
    .notNull()
    .references(() => threads.id);
}
