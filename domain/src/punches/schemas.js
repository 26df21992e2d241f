import { z } from 'zod';
import {
  describeRule,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  pageQuerySchema,
  reasonSchema,
} from '../schemas.js';

export const TAP_KINDS = ['in', 'out'];
export const CONFLICT_STATES = ['pending', 'resolved', 'dismissed'];
export const REVIEW_RESOLUTIONS = ['use_device_time', 'keep_server_time'];
export const MAX_BULK_REVIEW_COUNT = 100;

/** A tap is one press of the punch button. A punch is made of an 'in' tap and an 'out' tap. */
export const tapSchema = z.object({
  clientId: nameSchema,
  // Whose tap it is. It is only compared with the caller's id, and selects no member.
  memberId: nameSchema.toLowerCase().optional(),
  kind: z.enum(TAP_KINDS),
  deviceTime: instantSchema,
  queuedMs: z.int().min(0).default(0),
  note: noteSchema.default(''),
});

export const reviewSchema = z.object({
  resolution: z.enum(REVIEW_RESOLUTIONS),
  comment: noteSchema.default(''),
});

export const bulkReviewSchema = z.object({
  punchIds: z.array(idSchema).min(1).max(MAX_BULK_REVIEW_COUNT),
});

export const reviewQuerySchema = pageQuerySchema.extend({ teamId: idSchema.optional() });

export const conflictQuerySchema = pageQuerySchema.extend({
  memberId: idSchema.optional(),
  state: z.enum(CONFLICT_STATES).optional(),
});

export const dismissalSchema = z.object({ comment: noteSchema.default('') }).prefault({});

export const punchChangeSchema = z
  .object({
    punchId: idSchema.nullish(),
    inAt: instantSchema.nullish(),
    outAt: instantSchema.nullish(),
    isVoid: z.boolean().optional(),
  })
  .refine(
    ({ isVoid, punchId }) => !isVoid || punchId,
    describeRule('required', 'Expected punchId when isVoid is true', 'punchId'),
  )
  .refine(
    ({ isVoid, inAt }) => isVoid || inAt,
    describeRule('required', 'Expected inAt unless isVoid is true', 'inAt'),
  )
  .refine(
    ({ punchId, outAt }) => punchId || outAt,
    describeRule('required', 'Expected outAt when punchId is absent', 'outAt'),
  )
  .refine(
    ({ inAt, outAt }) => !inAt || !outAt || outAt > inAt,
    describeRule('end_before_start', 'Expected an instant after inAt', 'outAt'),
  );

/** A reviewer's own change. `conflictIds` are the punch-in and punch-out that it settles. */
export const punchCorrectionSchema = z.object({
  memberId: idSchema,
  reason: reasonSchema,
  payload: punchChangeSchema,
  conflictIds: z.array(idSchema).max(TAP_KINDS.length).default([]),
});

export const forgottenPunchOutSchema = z.object({ outAt: instantSchema, reason: reasonSchema });
