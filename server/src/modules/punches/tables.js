import { TAP_FLAGS } from '@hourwell/domain/punches/flags';
import { TAP_KINDS } from '@hourwell/domain/punches/schemas';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../../db/columns.js';
import { defineMemberIdColumn } from '../members/tables.js';
import { defineOrgIdColumn } from '../orgs/tables.js';

export const punchSource = pgEnum('punch_source', ['app', 'correction']);
export const punchStatus = pgEnum('punch_status', ['open', 'closed', 'corrected', 'voided']);
export const tapFlag = pgEnum('tap_flag', TAP_FLAGS);
export const tapKind = pgEnum('tap_kind', TAP_KINDS);

export const punches = pgTable(
  'punches',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    memberId: defineMemberIdColumn().notNull(),
    inAt: defineInstantColumn().notNull(),
    outAt: defineInstantColumn(),
    deviceInAt: defineInstantColumn(),
    deviceOutAt: defineInstantColumn(),
    // A review clears the flag of each end.
    inFlag: tapFlag(),
    outFlag: tapFlag(),
    isLengthReviewed: boolean().notNull().default(false),
    note: text().notNull().default(''),
    source: punchSource().notNull(),
    // A voided punch is kept for its history and counts nowhere.
    status: punchStatus().notNull(),
  },
  table => [
    index().on(table.memberId, table.inAt),
    index().on(table.orgId, table.inAt, table.id),
    uniqueIndex('punches_one_open_index')
      .on(table.memberId)
      .where(sql`status = 'open'`),
    check('punches_order_check', sql`out_at >= in_at`),
    check('punches_open_check', sql`status = 'voided' or (status = 'open') = (out_at is null)`),
  ],
);

/** Every stored press of the punch button. Its `clientId` makes a replay harmless. */
export const taps = pgTable(
  'taps',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    memberId: defineMemberIdColumn().notNull(),
    clientId: text().notNull(),
    punchId: uuid().references(() => punches.id),
    kind: tapKind().notNull(),
    deviceTime: defineInstantColumn().notNull(),
    receivedAt: defineInstantColumn().notNull(),
    queuedMs: bigint({ mode: 'number' }).notNull(),
    note: text().notNull(),
  },
  table => [uniqueIndex().on(table.memberId, table.clientId)],
);
