import { z } from 'zod';
import { dateSchema, idSchema, searchQuerySchema } from '../schemas.js';

export const teamTimesheetQuerySchema = searchQuerySchema.extend({
  date: dateSchema.optional(),
  teamId: idSchema.optional(),
  overtimeOnly: z.stringbool().default(false),
});
