import { z } from 'zod';
import { MAX_RANGE_DAYS } from '../limits.js';
import {
  createDateRangeChecks,
  dateSchema,
  describeRule,
  idSchema,
  noteSchema,
  pageQuerySchema,
} from '../schemas.js';
import { roundMoney } from './money.js';

export const PERIOD_STATES = ['draft', 'finalized'];

const MAX_AMOUNT = 1e12;

const periodsPerYearSchema = z.number().min(0.5).max(MAX_RANGE_DAYS);

export const periodCreationSchema = z
  .object({ start: dateSchema, end: dateSchema, periodsPerYear: periodsPerYearSchema.optional() })
  .check(...createDateRangeChecks('start', 'end'));

export const periodUpdateSchema = z.object({ periodsPerYear: periodsPerYearSchema });

export const finalizationSchema = z.object({ acknowledgeWarnings: z.boolean().default(false) });

export const payslipUpdateSchema = z
  .object({
    bonus: z.number().min(0).max(MAX_AMOUNT).transform(roundMoney),
    bonusDirectDeposit: z.boolean(),
    grossAdjustment: z.number().min(-MAX_AMOUNT).max(MAX_AMOUNT).transform(roundMoney),
    adjustmentReason: noteSchema,
  })
  .partial();

/** Checks a payslip's entries after an update has been merged into them. */
export const payslipEntriesSchema = payslipUpdateSchema.refine(
  ({ grossAdjustment, adjustmentReason }) => !grossAdjustment || Boolean(adjustmentReason),
  describeRule('required', 'Expected a reason for a nonzero grossAdjustment', 'adjustmentReason'),
);

export const payslipQuerySchema = pageQuerySchema.extend({ memberId: idSchema.optional() });
