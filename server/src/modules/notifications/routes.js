import {
  categoryParamsSchema,
  notificationReadSchema,
  preferenceUpdateSchema,
} from '@hourwell/domain/notifications/schemas';
import { pageQuerySchema } from '@hourwell/domain/schemas';
import { Router } from 'express';
import { countUnreadNotifications, listNotifications, markNotificationsRead } from './inbox.js';
import { listPreferences, updatePreference } from './preferences.js';

export const notificationsRouter = Router();

notificationsRouter.get('/notifications', async (req, res) => {
  res.json(await listNotifications(req.context, pageQuerySchema.parse(req.query)));
});

notificationsRouter.get('/notifications/unread-count', async (req, res) => {
  res.json({ unreadCount: await countUnreadNotifications(req.context) });
});

notificationsRouter.post('/notifications/read', async (req, res) => {
  await markNotificationsRead(req.context, notificationReadSchema.parse(req.body));
  res.sendStatus(204);
});

notificationsRouter.get('/notifications/preferences', async (req, res) => {
  res.json({ items: await listPreferences(req.context), nextCursor: null });
});

notificationsRouter.patch('/notifications/preferences/:category', async (req, res) => {
  const { category } = categoryParamsSchema.parse(req.params);
  res.json(await updatePreference(req.context, category, preferenceUpdateSchema.parse(req.body)));
});
