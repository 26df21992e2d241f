import { z } from 'zod';
import {
  dateRangeQuerySchema,
  describeRule,
  idSchema,
  noteSchema,
  pageQuerySchema,
} from '../schemas.js';

const MAX_RECIPIENT_COUNT = 100;

export const REPORT_TYPES = ['hours', 'overtime', 'absence', 'leave-usage', 'efficiency'];
export const RECIPIENT_ROLES = ['hod', 'admin'];

export const reportParamsSchema = z.object({ type: z.enum(REPORT_TYPES) });

export const reportQuerySchema = dateRangeQuerySchema.safeExtend(pageQuerySchema.shape);

export const forwardSchema = dateRangeQuerySchema.safeExtend({
  recipientIds: z
    .array(idSchema)
    .max(MAX_RECIPIENT_COUNT)
    .refine(ids => ids.length > 0, describeRule('no_recipients', 'Expected at least one id'))
    .transform(ids => [...new Set(ids)]),
  note: noteSchema.default(''),
});
