import { z } from 'zod';
import { describeRule, emailSchema, idSchema } from '../schemas.js';

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite(code => code.replace(/\s/g, ''))
    .refine(code => /^\d{6}$/.test(code), describeRule('code_format', 'Expected 6 digits')),
});

export const membershipSelectionSchema = z.object({ memberId: idSchema });

export const logoutSchema = z.object({ allDevices: z.boolean().default(false) });
