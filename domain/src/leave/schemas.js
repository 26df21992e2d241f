import { z } from 'zod';
import { describeRule, idSchema, nameSchema, pageQuerySchema, reasonSchema } from '../schemas.js';

const MAX_BALANCE_DAYS = 9999;

export const leaveTypeCreationSchema = z.object({
  name: nameSchema,
  paid: z.boolean(),
  accrualDaysPerMonth: z.number().min(0).max(31),
  capDays: z.number().min(0).max(MAX_BALANCE_DAYS),
  carryOver: z.boolean().optional(),
  requiresBalance: z.boolean().optional(),
});

export const adjustmentSchema = z.object({
  memberId: idSchema,
  leaveTypeId: idSchema,
  days: z
    .number()
    .min(-MAX_BALANCE_DAYS)
    .max(MAX_BALANCE_DAYS)
    .refine(days => days !== 0, describeRule('zero', 'Expected a number other than 0')),
  reason: reasonSchema,
});

export const balanceQuerySchema = pageQuerySchema.extend({ memberId: idSchema.optional() });
