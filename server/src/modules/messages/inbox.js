import { and, eq, sum } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { selectPage } from '../../db/pagination.js';
import { buildInboxFilter, buildTeamAnnouncementFilter } from './access.js';
import { getReadableThread, selectMessages, selectThreads } from './lookup.js';
import { buildOwnMarkerJoin, buildUnreadCount } from './markers.js';
import { messages, threadMarkers, threads } from './tables.js';

async function getLatestMessageByThreadId(context, threadIds) {
  const rows = await selectMessages(context)
    .innerJoin(threads, eq(threads.id, messages.threadId))
    .where(and(matchAny(threads.id, threadIds), eq(messages.sequenceNumber, threads.messageCount)));
  return new Map(rows.map(message => [message.threadId, message]));
}

export async function listThreads(context, query) {
  const { items, nextCursor } = await selectPage(selectThreads(context), {
    where:
      query.view === 'teams' ? buildTeamAnnouncementFilter(context) : buildInboxFilter(context),
    sortKey: { lastSentAt: threads.lastSentAt, id: threads.id },
    descending: true,
    page: query,
  });
  const threadIds = items.map(thread => thread.id);
  const messageByThreadId = await getLatestMessageByThreadId(context, threadIds);

  return {
    items: items.map(thread => ({ ...thread, latestMessage: messageByThreadId.get(thread.id) })),
    nextCursor,
  };
}

export async function listThreadMessages(context, threadId, query) {
  const thread = await getReadableThread(context, threadId);
  return selectPage(selectMessages(context), {
    where: eq(messages.threadId, thread.id),
    sortKey: { sequenceNumber: messages.sequenceNumber },
    descending: query.order === 'desc',
    page: query,
  });
}

export async function countUnreadMessages(context) {
  const [{ unreadCount }] = await context.db
    .select({ unreadCount: sum(buildUnreadCount(context)).mapWith(Number) })
    .from(threads)
    .leftJoin(threadMarkers, buildOwnMarkerJoin(context))
    .where(buildInboxFilter(context));
  return unreadCount ?? 0;
}
