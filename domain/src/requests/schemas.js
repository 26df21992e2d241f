import { z } from 'zod';
import { punchChangeSchema } from '../punches/schemas.js';
import { REQUEST_STATES, idSchema, pageQuerySchema, reasonSchema } from '../schemas.js';

export const REQUEST_KINDS = ['swap', 'change', 'punchCorrection'];

const punchCorrectionRequestSchema = z.object({
  kind: z.literal('punchCorrection'),
  reason: reasonSchema,
  payload: punchChangeSchema,
});

export const requestSchema = z.discriminatedUnion('kind', [punchCorrectionRequestSchema]);

export const requestQuerySchema = pageQuerySchema.extend({
  memberId: idSchema.optional(),
  kind: z.enum(REQUEST_KINDS).optional(),
  state: z.enum(REQUEST_STATES).optional(),
});
