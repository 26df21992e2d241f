import { z } from 'zod';
import { dateSchema } from '../schemas.js';

export const DATE_ORDERS = ['dmy', 'mdy'];

/** The multipart fields beside `file`, which arrive as strings. */
export const importOptionsSchema = z.object({
  dryRun: z.stringbool().default(false),
  effectiveDate: dateSchema.optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
});
