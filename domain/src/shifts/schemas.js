import { z } from 'zod';
import { describeRule, idSchema, instantSchema, shortTextSchema } from '../schemas.js';

export const shiftCreationSchema = z
  .object({
    memberId: idSchema,
    start: instantSchema,
    end: instantSchema,
    breakMin: z.int().min(0).max(1440).default(0),
    label: shortTextSchema.default(''),
  })
  .refine(
    shift => shift.end > shift.start,
    describeRule('end_before_start', 'Expected an instant after start', 'end'),
  );

export const weekParamsSchema = z.object({
  key: z.string().regex(/^2[01]\d\d-W(0[1-9]|[1-4]\d|5[0-3])$/),
});
