import { z } from 'zod';
import { describeRule, nameSchema, weekdaySchema } from '../schemas.js';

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
