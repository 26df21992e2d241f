import { z } from 'zod';
import {
  REQUEST_STATES,
  createDateRangeChecks,
  dateSchema,
  idSchema,
  noteSchema,
  pageQuerySchema,
} from '../schemas.js';

export const HALF_DAY_PARTS = ['am', 'pm'];

export const leaveRequestSchema = z
  .object({
    leaveTypeId: idSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    halfDay: z.boolean().default(false),
    reason: noteSchema.default(''),
  })
  .check(...createDateRangeChecks('startDate', 'endDate'));

export const leaveRequestQuerySchema = pageQuerySchema.extend({
  memberId: idSchema.optional(),
  state: z.enum(REQUEST_STATES).optional(),
});
