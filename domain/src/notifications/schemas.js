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
