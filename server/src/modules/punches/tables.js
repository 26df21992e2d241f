import { LONG_SESSION_MS, TAP_FLAGS } from '@hourwell/domain/punches/flags';
import { CONFLICT_STATES, REVIEW_RESOLUTIONS, TAP_KINDS } from '@hourwell/domain/punches/schemas';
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
import { requests } from '../requests/tables.js';

export const punchSource = pgEnum('punch_source', ['app', 'correction']);
export const punchStatus = pgEnum('punch_status', ['open', 'closed', 'corrected', 'voided']);
export const tapFlag = pgEnum('tap_flag', TAP_FLAGS);
export const tapKind = pgEnum('tap_kind', TAP_KINDS);
export const conflictState = pgEnum('conflict_state', CONFLICT_STATES);
export const revisionAction = pgEnum('revision_action', [
  ...REVIEW_RESOLUTIONS,
  'add',
  'edit',
  'close',
  'void',
]);

/** Selects the flagged punches, and the open ones that time alone can flag. */
export const reviewCandidateFilter = sql.raw(
  `(in_flag is not null or out_flag is not null or (not is_length_reviewed and (out_at is null or out_at - in_at > interval '${LONG_SESSION_MS} ms')))`,
);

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
    isLongSessionNotified: boolean().notNull().default(false),
    note: text().notNull().default(''),
    source: punchSource().notNull(),
    // A voided punch is kept for its history and counts nowhere.
    status: punchStatus().notNull(),
  },
  table => [
    index().on(table.memberId, table.inAt),
    index().on(table.orgId, table.inAt, table.id),
    index('punches_device_time_index')
      .on(table.orgId, table.deviceInAt)
      .where(sql`in_flag is not null`),
    uniqueIndex('punches_one_open_index')
      .on(table.memberId)
      .where(sql`status = 'open'`),
    index('punches_review_index').on(table.orgId, table.memberId).where(reviewCandidateFilter),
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
    // The remaining columns are set for a conflict: a delayed tap that no longer applied.
    conflictState: conflictState(),
    reviewerId: defineMemberIdColumn(),
    reviewedAt: defineInstantColumn(),
    reviewComment: text(),
  },
  table => [
    uniqueIndex().on(table.memberId, table.clientId),
    index('taps_conflict_index')
      .on(table.orgId, table.conflictState, table.memberId)
      .where(sql`conflict_state is not null`),
  ],
);

/** The append-only history of reviews and corrections. */
export const punchRevisions = pgTable(
  'punch_revisions',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    punchId: uuid()
      .notNull()
      .references(() => punches.id),
    action: revisionAction().notNull(),
    previousInAt: defineInstantColumn(),
    previousOutAt: defineInstantColumn(),
    inAt: defineInstantColumn().notNull(),
    outAt: defineInstantColumn(),
    reason: text().notNull().default(''),
    // Set when the actor approved the member's own request.
    requestId: uuid().references(() => requests.id),
    actorId: defineMemberIdColumn().notNull(),
    isSelfReviewed: boolean().notNull(),
    createdAt: defineInstantColumn().notNull(),
  },
  table => [index().on(table.punchId), index().on(table.orgId, table.createdAt)],
);
