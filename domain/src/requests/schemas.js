import { z } from 'zod';
import { punchChangeSchema } from '../punches/schemas.js';
import {
  REQUEST_STATES,
  idSchema,
  instantSchema,
  pageQuerySchema,
  reasonSchema,
} from '../schemas.js';

export const REQUEST_KINDS = ['swap', 'change', 'punchCorrection'];

function createKindSchema(kind, payload) {
  return z.object({ kind: z.literal(kind), reason: reasonSchema, payload });
}

export const requestSchema = z.discriminatedUnion('kind', [
  createKindSchema('swap', z.object({ shiftId: idSchema, colleagueId: idSchema })),
  createKindSchema(
    'change',
    z.object({ shiftId: idSchema, start: instantSchema, end: instantSchema }),
  ),
  createKindSchema('punchCorrection', punchChangeSchema),
]);

export const swapAcceptanceSchema = z.object({ returnShiftId: idSchema.nullish() }).prefault({});

export const requestQuerySchema = pageQuerySchema.extend({
  memberId: idSchema.optional(),
  kind: z.enum(REQUEST_KINDS).optional(),
  state: z.enum(REQUEST_STATES).optional(),
});
