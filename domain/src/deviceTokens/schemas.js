import { z } from 'zod';
import { createTextSchema, nameSchema } from '../schemas.js';

const MAX_TOKEN_LENGTH = 512;

export const deviceTokenSchema = z.object({
  token: createTextSchema(MAX_TOKEN_LENGTH).min(1),
  platform: nameSchema,
});
