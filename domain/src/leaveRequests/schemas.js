import { z } from 'zod';
import {
  REQUEST_STATES,
  createDateRangeChecks,
  dateRangeQuerySchema,
  dateSchema,
  idSchema,
  noteSchema,
  pageQuerySchema,
} from '../schemas.js';

export const HALF_DAY_PARTS = ['am', 'pm'];
export const LEAVE_VIEWS = ['upcoming', 'pending', 'past'];

const requestFields = {
  memberId: idSchema.optional(),
  leaveTypeId: idSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  halfDayPart: z.enum(HALF_DAY_PARTS).nullish(),
};

export const leaveRequestSchema = z
  .object({ ...requestFields, halfDay: z.boolean().default(false), reason: noteSchema.default('') })
  .check(...createDateRangeChecks('startDate', 'endDate'));

export const leavePreviewQuerySchema = z
  .object({ ...requestFields, halfDay: z.stringbool().default(false) })
  .check(...createDateRangeChecks('startDate', 'endDate'));

export const cancellationSchema = z.object({ comment: noteSchema.default('') }).prefault({});

export const shorteningSchema = z.object({
  startDate: dateSchema.optional(),
  endDate: dateSchema.optional(),
  comment: noteSchema.default(''),
});

export const leaveCountQuerySchema = z.object({ memberId: idSchema.optional() });

export const leaveRequestQuerySchema = pageQuerySchema.extend({
  memberId: idSchema.optional(),
  state: z.enum(REQUEST_STATES).optional(),
  view: z.enum(LEAVE_VIEWS).optional(),
});

export const approvalQuerySchema = pageQuerySchema.extend({
  view: z.enum(['pending', 'history']).default('pending'),
});

export const calendarQuerySchema = dateRangeQuerySchema.safeExtend({ teamId: idSchema.optional() });

export const absenceQuerySchema = pageQuerySchema.extend({
  date: dateSchema,
  teamId: idSchema.optional(),
});
