import { z } from 'zod';
import { MAX_MESSAGE_LENGTH } from '../limits.js';
import { createTextSchema, describeRule, idSchema, pageQuerySchema } from '../schemas.js';

export const MESSAGE_AUDIENCES = ['direct', 'team', 'all'];

export const replySchema = z.object({ body: createTextSchema(MAX_MESSAGE_LENGTH).min(1) });

/** The audience 'team' without `targetId` is everyone who reports to the sender. */
export const messageCreationSchema = replySchema
  .extend({ audience: z.enum(MESSAGE_AUDIENCES), targetId: idSchema.nullable().default(null) })
  .refine(
    ({ audience, targetId }) => audience !== 'direct' || targetId !== null,
    describeRule('required', 'Expected a member id for audience "direct"', 'targetId'),
  )
  .refine(
    ({ audience, targetId }) => audience !== 'all' || targetId === null,
    describeRule('invalid', 'Expected no targetId for audience "all"', 'targetId'),
  );

export const threadListQuerySchema = pageQuerySchema.extend({
  // 'teams' is the announcements to any team, for those who may read all records.
  view: z.enum(['inbox', 'teams']).default('inbox'),
});

export const messageListQuerySchema = pageQuerySchema.extend({
  order: z.enum(['desc', 'asc']).default('desc'),
});

/** Without `sequenceNumber`, the whole thread is marked as read. */
export const threadReadSchema = z.object({ sequenceNumber: z.int().min(1).optional() });
