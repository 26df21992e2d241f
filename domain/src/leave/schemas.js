import { z } from 'zod';
import { MAX_POLICY_LENGTH } from '../limits.js';
import { memberSearchQuerySchema } from '../members/schemas.js';
import {
  createTextSchema,
  dateSchema,
  describeRule,
  idSchema,
  nameSchema,
  pageQuerySchema,
  reasonSchema,
} from '../schemas.js';
import { roundStoredDays } from './balance.js';

const MAX_BALANCE_DAYS = 9999;

const monthlyRateSchema = z
  .number()
  .min(0)
  .refine(days => days <= 31, describeRule('rate_too_high', 'Expected at most 31 days a month'));
const capDaysSchema = z.number().min(0).max(MAX_BALANCE_DAYS);

/** A balance, or a change to one. */
export const balanceDaysSchema = z.number().min(-MAX_BALANCE_DAYS).max(MAX_BALANCE_DAYS);

export const leaveTypeCreationSchema = z.object({
  name: nameSchema,
  paid: z.boolean(),
  accrualDaysPerMonth: monthlyRateSchema,
  capDays: capDaysSchema,
  carryOver: z.boolean().optional(),
  requiresBalance: z.boolean().optional(),
});

export const leaveTypeUpdateSchema = leaveTypeCreationSchema
  .extend({ archived: z.boolean() })
  .partial();

export const leaveTypeQuerySchema = z.object({ includeArchived: z.stringbool().default(false) });

export const policySchema = z.object({ text: createTextSchema(MAX_POLICY_LENGTH) });

const accountKeySchema = z.object({ memberId: idSchema, leaveTypeId: idSchema });

export const adjustmentSchema = accountKeySchema.extend({
  days: balanceDaysSchema.refine(
    days => roundStoredDays(days) !== 0,
    describeRule('zero', 'Expected a number other than 0'),
  ),
  reason: reasonSchema,
});

/** A null term follows the leave type. */
export const memberRateSchema = accountKeySchema.extend({
  accrualDaysPerMonth: monthlyRateSchema.nullable(),
  capDays: capDaysSchema.nullable(),
});

export const balanceQuerySchema = pageQuerySchema.extend(accountKeySchema.partial().shape);
export const ledgerQuerySchema = pageQuerySchema.extend(accountKeySchema.shape);
export const projectionQuerySchema = accountKeySchema.extend({ date: dateSchema });

export const teamBalanceQuerySchema = memberSearchQuerySchema.extend({
  // The type whose balance `sort` and `atCap` refer to.
  leaveTypeId: idSchema,
  sort: z.enum(['name', 'highest', 'lowest']).default('name'),
  atCap: z.stringbool().default(false),
});
