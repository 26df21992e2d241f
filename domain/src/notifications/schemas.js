import { z } from 'zod';
import { idSchema } from '../schemas.js';

export const NOTIFICATION_CATEGORIES = [
  'punches',
  'leave',
  'schedule',
  'pay',
  'reports',
  'messages',
];

/** Without `id`, every notification of the caller is marked as read. */
export const notificationReadSchema = z.object({ id: idSchema.optional() });

export const categoryParamsSchema = z.object({ category: z.enum(NOTIFICATION_CATEGORIES) });

export const preferenceUpdateSchema = z
  .object({ isEmailEnabled: z.boolean(), isAlertEnabled: z.boolean() })
  .partial();
