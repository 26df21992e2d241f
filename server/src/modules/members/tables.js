import { MEMBER_STATUSES, PAY_TYPES } from '@hourwell/domain/members/schemas';
import { ROLES } from '@hourwell/domain/permissions';
import { sql } from 'drizzle-orm';
import {
  date,
  index,
  pgEnum,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineDecimalColumn, defineIdColumn, defineInstantColumn } from '../../db/columns.js';
import { defineOrgIdColumn } from '../orgs/tables.js';

export const memberRole = pgEnum('member_role', ROLES);
export const memberStatus = pgEnum('member_status', MEMBER_STATUSES);
export const payType = pgEnum('pay_type', PAY_TYPES);

/** A person who has signed in. One user can be a member of several organizations. */
export const users = pgTable('users', {
  id: defineIdColumn(),
  email: text().notNull().unique(),
});

export const teams = pgTable(
  'teams',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    name: text().notNull(),
    managerId: uuid().references(() => members.id),
  },
  table => [
    uniqueIndex('teams_org_id_name_unique').on(table.orgId, sql`lower(${table.name})`),
    index().on(table.orgId, table.name),
    index().on(table.managerId),
  ],
);

/** A membership together with its employee profile. */
export const members = pgTable(
  'members',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    userId: uuid().references(() => users.id),
    email: text().notNull(),
    role: memberRole().notNull().default('employee'),
    status: memberStatus().notNull().default('invited'),
    teamId: uuid().references(() => teams.id),
    managerId: uuid().references(() => members.id),
    fullName: text().notNull(),
    jobTitle: text().notNull().default(''),
    hireDate: date().notNull(),
    // The last date of employment; set while the status is 'inactive'.
    deactivationDate: date(),
    // The inclusive dates of the latest gap in employment that a reactivation ended.
    gapStartDate: date(),
    gapEndDate: date(),
    workingWeekdays: smallint().array().notNull().default([1, 2, 3, 4, 5]),
    hoursPerDay: defineDecimalColumn(4, 2).notNull().default(8),
    payType: payType().notNull().default('hourly'),
    hourlyRate: defineDecimalColumn(13, 4),
    annualSalary: defineDecimalColumn(15, 2),
    taxRatePct: defineDecimalColumn(7, 4),
    disabilityRatePct: defineDecimalColumn(7, 4),
    // The latest date on which payType, or one of the four rates that was already set, changed.
    payChangeDate: date(),
    insurancePlan: text().notNull().default(''),
    insurancePolicyNo: text().notNull().default(''),
    bankRefMasked: text().notNull().default(''),
    benefits: text().array().notNull().default([]),
    privileges: text().array().notNull().default([]),
    createdAt: defineInstantColumn().notNull(),
  },
  table => [
    uniqueIndex().on(table.email, table.orgId),
    index().on(table.orgId, table.fullName, table.id),
    index().on(table.orgId, table.role),
    index().on(table.managerId),
    index().on(table.teamId),
  ],
);

export const progressNotes = pgTable(
  'progress_notes',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    memberId: defineMemberIdColumn().notNull(),
    authorId: defineMemberIdColumn().notNull(),
    date: date().notNull(),
    text: text().notNull(),
  },
  table => [index().on(table.memberId)],
);

export function defineMemberIdColumn() {
  return uuid().references(() => members.id);
}
