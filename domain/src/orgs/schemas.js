import { z } from 'zod';
import { percentageSchema } from '../members/schemas.js';
import { describeRule, nameSchema, weekdaySchema } from '../schemas.js';

const HOURS_PER_WEEK = 168;

function isTimeZoneName(timeZone) {
  try {
    Intl.DateTimeFormat('en', { timeZone });
  } catch (error) {
    if (error instanceof RangeError) {
      return false;
    }
    throw error;
  }
  // Intl also accepts a bare offset such as "+05:00", whose sign PostgreSQL reads inverted.
  return /^[a-z]/i.test(timeZone);
}

export const orgCreationSchema = z.object({
  name: nameSchema,
  timezone: z
    .string()
    .refine(isTimeZoneName, describeRule('unknown_timezone', 'Expected an IANA time zone name')),
  currency: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/),
  weekStart: weekdaySchema,
  fullName: nameSchema.optional(),
});

export const orgUpdateSchema = z
  .object({
    name: nameSchema,
    overtimeWeeklyHours: z.number().min(1).max(HOURS_PER_WEEK),
    overtimeMultiplier: z.number().min(1).max(10),
    taxRatePct: percentageSchema.nullable(),
    disabilityRatePct: percentageSchema.nullable(),
  })
  .partial();
