import { z } from 'zod';
import { dateSchema, idSchema, searchQuerySchema } from '../schemas.js';

/** In the order that the board shows them. */
export const ATTENDANCE_STATUSES = [
  'punched_in',
  'late',
  'absent',
  'on_leave',
  'scheduled',
  'punched_out',
  'unscheduled',
];

export const attendanceQuerySchema = searchQuerySchema.extend({
  date: dateSchema.optional(),
  status: z.enum(ATTENDANCE_STATUSES).optional(),
  teamId: idSchema.optional(),
});
