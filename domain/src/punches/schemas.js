import { z } from 'zod';
import { instantSchema, nameSchema, noteSchema } from '../schemas.js';

export const TAP_KINDS = ['in', 'out'];

/** A tap is one press of the punch button. A punch is made of an 'in' tap and an 'out' tap. */
export const tapSchema = z.object({
  clientId: nameSchema,
  kind: z.enum(TAP_KINDS),
  deviceTime: instantSchema,
  queuedMs: z.int().min(0).default(0),
  note: noteSchema.default(''),
});
