import { and, eq, getTableColumns, gte, ne, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { ForbiddenError, requireRecord } from '../../errors.js';
import { members, teams } from '../members/tables.js';
import { buildInboxFilter, buildTeamAnnouncementFilter } from './access.js';
import { buildOwnMarkerJoin, buildUnreadCount } from './markers.js';
import { messages, threadMarkers, threads } from './tables.js';

// Keeps a message small when its audience is a whole organization.
const MAX_READ_BY_LENGTH = 100;

const peers = alias(members, 'peers');

/** Selects threads as the caller sees them. `peer` is the other member of a direct thread. */
export function selectThreads(context) {
  const { db, actor } = context;
  const peerId = sql`case ${threads.authorId} when ${actor.id} then ${threads.targetId} else ${threads.authorId} end`;

  return db
    .select({
      ...getTableColumns(threads),
      authorName: members.fullName,
      teamName: teams.name,
      peer: { id: peers.id, fullName: peers.fullName, status: peers.status },
      unreadCount: buildUnreadCount(context),
    })
    .from(threads)
    .innerJoin(members, eq(members.id, threads.authorId))
    .leftJoin(teams, eq(teams.id, threads.targetId))
    .leftJoin(peers, and(eq(threads.audience, 'direct'), eq(peers.id, peerId)))
    .leftJoin(threadMarkers, buildOwnMarkerJoin(context));
}

/** Throws 404 for a thread of another organization, and 403 for one that the caller may not read. */
export async function getReadableThread(context, threadId) {
  const idFilter = and(eq(threads.orgId, context.org.id), eq(threads.id, threadId));
  const [thread] = await selectThreads(context).where(
    and(idFilter, or(buildInboxFilter(context), buildTeamAnnouncementFilter(context))),
  );

  if (!thread && (await context.db.$count(threads, idFilter)) > 0) {
    throw new ForbiddenError(
      'forbidden',
      `The caller is not in the audience of thread ${threadId}.`,
    );
  }
  return requireRecord(thread, 'Thread', threadId);
}

export function selectMessages({ db }) {
  const readerIds = db
    .select({ memberId: threadMarkers.memberId })
    .from(threadMarkers)
    .where(
      and(
        eq(threadMarkers.threadId, messages.threadId),
        gte(threadMarkers.lastReadNumber, messages.sequenceNumber),
        ne(threadMarkers.memberId, messages.senderId),
      ),
    )
    .limit(MAX_READ_BY_LENGTH);

  return db
    .select({
      ...getTableColumns(messages),
      senderName: members.fullName,
      readBy: sql`array(${readerIds})`,
    })
    .from(messages)
    .innerJoin(members, eq(members.id, messages.senderId));
}
