import { REQUEST_STATES } from '@hourwell/domain/schemas';
import { pgEnum, text } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../../db/columns.js';
import { defineMemberIdColumn } from '../members/tables.js';
import { defineOrgIdColumn } from '../orgs/tables.js';

export const requestState = pgEnum('request_state', REQUEST_STATES);

/** The columns of every table whose rows an approver decides. */
export function defineRequestColumns() {
  return {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    memberId: defineMemberIdColumn().notNull(),
    reason: text().notNull().default(''),
    state: requestState().notNull().default('pending'),
    createdAt: defineInstantColumn().notNull(),
    deciderId: defineMemberIdColumn(),
    decidedAt: defineInstantColumn(),
    comment: text().notNull().default(''),
  };
}
