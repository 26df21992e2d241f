import { and, count, eq, isNull } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { selectPage } from '../../db/pagination.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { ForbiddenError, requireRecord } from '../../errors.js';
import { publishPrivateChange } from '../../realtime/events.js';
import { notifications } from './tables.js';

function buildInboxFilter({ org, actor }) {
  return and(eq(notifications.orgId, org.id), eq(notifications.memberId, actor.id));
}

function buildUnreadFilter(context) {
  return and(buildInboxFilter(context), isNull(notifications.readAt));
}

export function listNotifications(context, page) {
  return selectPage(context.db.select().from(notifications), {
    where: buildInboxFilter(context),
    sortKey: { createdAt: notifications.createdAt, id: notifications.id },
    descending: true,
    page,
  });
}

const queryUnreadCount = definePreparedQuery('unread_notifications', ({ db, org }, { actorId }) =>
  db
    .select({ unreadCount: count() })
    .from(notifications)
    .where(buildUnreadFilter({ org, actor: { id: actorId } })),
);

export async function countUnreadNotifications(context) {
  const [{ unreadCount }] = await queryUnreadCount(context, { actorId: context.actor.id });
  return unreadCount;
}

async function assertOwnNotification({ db, org, actor }, id) {
  const [notification] = await db
    .select({ memberId: notifications.memberId })
    .from(notifications)
    .where(and(eq(notifications.orgId, org.id), eq(notifications.id, id)));
  if (requireRecord(notification, 'Notification', id).memberId !== actor.id) {
    throw new ForbiddenError('forbidden', `Notification ${id} belongs to another member.`);
  }
}

/** `id` and `link` each narrow which of the caller's notifications are marked. */
export async function markNotificationsRead(context, { id, link }) {
  if (id) {
    await assertOwnNotification(context, id);
  }
  await context.db
    .update(notifications)
    .set({ readAt: context.clock.now() })
    .where(
      and(
        buildUnreadFilter(context),
        id ? eq(notifications.id, id) : undefined,
        link ? eq(notifications.link, link) : undefined,
      ),
    );
  publishPrivateChange(context, [context.actor.id], ['notifications']);
}

/** Deletes the notifications of `memberIds` that open `link`. */
export async function deleteNotifications({ db, org }, memberIds, link) {
  await db
    .delete(notifications)
    .where(
      and(
        eq(notifications.orgId, org.id),
        matchAny(notifications.memberId, memberIds),
        eq(notifications.link, link),
      ),
    );
}
