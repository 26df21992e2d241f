import { and, eq, lt } from 'drizzle-orm';
import { notifications } from '../../server/src/modules/notifications/tables.js';

export async function markOldNotificationsRead(demo) {
  const { db, org, clock } = demo.createContext('amara', -4);
  await db
    .update(notifications)
    .set({ readAt: clock.now() })
    .where(and(eq(notifications.orgId, org.id), lt(notifications.createdAt, clock.now())));
}
