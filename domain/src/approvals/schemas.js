import { z } from 'zod';
import { pageQuerySchema } from '../schemas.js';

/** `shifts` covers swaps and shift changes, and `punches` covers corrections. */
export const APPROVAL_CATEGORIES = ['leave', 'shifts', 'punches'];

export const approvalQuerySchema = pageQuerySchema.extend({
  view: z.enum(['pending', 'history']).default('pending'),
  category: z.enum(APPROVAL_CATEGORIES).optional(),
});
