import { z } from 'zod';
import { nameSchema } from '../schemas.js';

/** The profile fields that a member may change without an admin. */
export const ownProfileSchema = z.object({ fullName: nameSchema });
