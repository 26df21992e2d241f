// A proxy or a captive portal can answer with any status, and with JSON of its own.
import { z } from 'zod';

const recordSchema = z.object({ id: z.string() });
const punchSchema = recordSchema.extend({ memberId: z.string(), inAt: z.string() });
const pageSchema = z.object({ items: z.array(z.unknown()) });

const errorBodySchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), details: z.object({}) }),
});

// These replies remove a tap from the queue or overwrite the snapshot.
const BODY_SCHEMA_BY_ROUTE = {
  'get /me': z.object({ member: recordSchema, org: recordSchema }),
  'get /punch-state': z.object({ openPunch: punchSchema.nullable() }),
  'get /shifts': pageSchema,
  'get /leave-requests': pageSchema,
  'post /punches': punchSchema,
};

export function isSuccessReply({ method, url }, { status, data }) {
  const schema = BODY_SCHEMA_BY_ROUTE[`${method} ${url}`];
  const hasExpectedBody = schema
    ? schema.safeParse(data).success
    : status === 204 || typeof data === 'object';
  return status < 300 && hasExpectedBody;
}

export function isErrorReply({ data }) {
  return errorBodySchema.safeParse(data).success;
}
