import { getExcerpt, isEmailDue } from '@hourwell/domain/messages/notificationRules';
import { and, eq, ne } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { notifyMembers, sendNotifications } from '../notifications/delivery.js';
import { deleteNotifications } from '../notifications/inbox.js';
import { messages, threadMarkers } from './tables.js';

export function getThreadLink(thread) {
  return `/messages/${thread.id}`;
}

function buildNotification(thread, { body }, title) {
  return { category: 'messages', title, body: getExcerpt(body), link: getThreadLink(thread) };
}

export function notifyAudience(context, memberIds, thread, message) {
  const title = `Announcement from ${message.senderName}`;
  return notifyMembers(context, memberIds, buildNotification(thread, message, title));
}

/** A reply goes to the announcement's author, and the author's own reply to those who replied. */
async function listRecipientIds({ db, actor }, thread) {
  if (thread.peer) {
    return [thread.peer.id];
  }
  if (thread.authorId !== actor.id) {
    return [thread.authorId];
  }
  const rows = await db
    .selectDistinct({ senderId: messages.senderId })
    .from(messages)
    .where(and(eq(messages.threadId, thread.id), ne(messages.senderId, actor.id)));
  return rows.map(row => row.senderId);
}

/** Returns the Set of `memberIds` who are due an e-mail, and records it in their markers. */
async function recordDueEmails({ db }, memberIds, { orgId, threadId, sequenceNumber, sentAt }) {
  const markers = await db
    .select()
    .from(threadMarkers)
    .where(and(eq(threadMarkers.threadId, threadId), matchAny(threadMarkers.memberId, memberIds)));
  const markerByMemberId = new Map(markers.map(marker => [marker.memberId, marker]));
  const dueMemberIds = memberIds.filter(id => isEmailDue(markerByMemberId.get(id), sentAt));

  if (dueMemberIds.length > 0) {
    const emailFields = { lastEmailedNumber: sequenceNumber, emailedAt: sentAt };
    await db
      .insert(threadMarkers)
      .values(dueMemberIds.map(memberId => ({ orgId, threadId, memberId, ...emailFields })))
      .onConflictDoUpdate({
        target: [threadMarkers.threadId, threadMarkers.memberId],
        set: emailFields,
      });
  }
  return new Set(dueMemberIds);
}

/** Replaces each recipient's earlier notification of the thread, so that a chat takes one row. */
export async function notifyParticipants(context, thread, message) {
  const memberIds = await listRecipientIds(context, thread);
  const emailedMemberIds = await recordDueEmails(context, memberIds, message);
  const title = `${thread.peer ? 'Message' : 'Reply'} from ${message.senderName}`;
  const notification = buildNotification(thread, message, title);

  await deleteNotifications(context, memberIds, notification.link);
  await sendNotifications(
    context,
    memberIds.map(memberId => ({
      ...notification,
      memberId,
      skipsEmail: !emailedMemberIds.has(memberId),
    })),
  );
}
