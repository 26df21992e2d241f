import { z } from 'zod';
import {
  describeRule,
  idSchema,
  instantSchema,
  searchQuerySchema,
  shortTextSchema,
} from '../schemas.js';
import { getWeekKey, getWeekRangeByKey } from '../time.js';
import { MAX_SHIFT_MS, calculateShiftHours } from './times.js';

const ISO_WEEK_START = 1;

const when = ({ issues }) => issues.length === 0;

const durationChecks = [
  z.refine(shift => shift.end > shift.start, {
    ...describeRule('end_before_start', 'Expected an instant after start', 'end'),
    when,
  }),
  z.refine(shift => shift.end - shift.start <= MAX_SHIFT_MS, {
    ...describeRule('shift_too_long', 'Expected at most 24 hours after start', 'end'),
    when,
  }),
  z.refine(shift => calculateShiftHours(shift) > 0, {
    ...describeRule('break_too_long', 'Expected a break shorter than the shift', 'breakMin'),
    when,
  }),
];

const shiftFields = {
  memberId: idSchema,
  start: instantSchema,
  end: instantSchema,
  breakMin: z.int().min(0),
  label: shortTextSchema,
};

export const shiftCreationSchema = z
  .object({
    ...shiftFields,
    breakMin: shiftFields.breakMin.default(0),
    label: shiftFields.label.default(''),
  })
  .check(...durationChecks);

export const shiftUpdateSchema = z.object(shiftFields).partial();

/** Checks a shift whose fields are already parsed, such as a stored one with an update merged in. */
export const shiftDurationSchema = z
  .object({ start: z.date(), end: z.date(), breakMin: shiftFields.breakMin })
  .check(...durationChecks);

// A week number that its year lacks resolves to a week of another year.
function isExistingWeekKey(key) {
  return getWeekKey(getWeekRangeByKey(key, ISO_WEEK_START).from, ISO_WEEK_START) === key;
}

export const weekParamsSchema = z.object({
  key: z
    .string()
    .regex(/^(19|20|21)\d\d-W\d\d$/, { abort: true })
    .refine(isExistingWeekKey, describeRule('invalid', 'Expected a week that the year has')),
});

export const weekScheduleQuerySchema = searchQuerySchema.extend({
  memberId: idSchema.optional(),
  teamId: idSchema.optional(),
});

/** The body of publishing and copying. Without `teamId` they cover the caller's whole scope. */
export const weekScopeSchema = z.object({ teamId: idSchema.nullish() });
