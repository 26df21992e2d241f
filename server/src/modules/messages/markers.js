import { getStartOfDate } from '@hourwell/domain/time';
import { and, eq, lt, sql } from 'drizzle-orm';
import { markNotificationsRead } from '../notifications/inbox.js';
import { getThreadLink } from './notifications.js';
import { threadMarkers, threads } from './tables.js';

export function buildOwnMarkerJoin({ actor }) {
  return and(eq(threadMarkers.threadId, threads.id), eq(threadMarkers.memberId, actor.id));
}

/** Needs `buildOwnMarkerJoin`. A thread that ended before the caller joined counts as read. */
export function buildUnreadCount({ actor, org }) {
  const joinedAt = new Date(
    Math.min(actor.createdAt, getStartOfDate(actor.hireDate, org.timezone)),
  );
  return sql`case when ${lt(threads.lastSentAt, joinedAt)} then 0
    else ${threads.messageCount} - coalesce(${threadMarkers.lastReadNumber}, 0) end`;
}

/** Marks the thread as read by the caller up to `lastReadNumber`. A marker never moves back. */
export async function advanceReadMarker(context, thread, lastReadNumber) {
  const { db, org, actor } = context;
  await db
    .insert(threadMarkers)
    .values({ orgId: org.id, threadId: thread.id, memberId: actor.id, lastReadNumber })
    .onConflictDoUpdate({
      target: [threadMarkers.threadId, threadMarkers.memberId],
      set: { lastReadNumber: sql`greatest(${threadMarkers.lastReadNumber}, ${lastReadNumber})` },
    });

  if (lastReadNumber >= thread.messageCount) {
    await markNotificationsRead(context, { link: getThreadLink(thread) });
  }
}
