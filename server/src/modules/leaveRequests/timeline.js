import { and, eq } from 'drizzle-orm';
import { postRequestEntry } from '../leave/ledger.js';
import { members } from '../members/tables.js';
import { leaveEvents } from './tables.js';

const ENTRY_KIND_BY_EVENT_KIND = {
  submitted: 'request',
  recorded: 'approval',
  approved: 'approval',
  denied: 'denial',
  cancelled: 'cancellation',
  shortened: 'shortening',
  recounted: 'recount',
};

/** Writes a change of `request`, which is already saved, to its timeline and to the ledger. */
export async function recordLeaveEvent(context, request, { kind, comment }) {
  await context.db.insert(leaveEvents).values({
    orgId: request.orgId,
    leaveRequestId: request.id,
    kind,
    comment,
    days: request.days,
    actorId: context.actor?.id,
    createdAt: context.clock.now(),
  });
  await postRequestEntry(context, request, ENTRY_KIND_BY_EVENT_KIND[kind]);
}

function buildTimelineFilter({ id, orgId }) {
  return and(eq(leaveEvents.orgId, orgId), eq(leaveEvents.leaveRequestId, id));
}

export function countLeaveEvents({ db }, request) {
  return db.$count(leaveEvents, buildTimelineFilter(request));
}

export async function listLeaveEvents({ db }, request) {
  const { id, kind, comment, days, actorId, createdAt } = leaveEvents;
  const events = await db
    .select({ id, kind, comment, days, actorId, createdAt, actorName: members.fullName })
    .from(leaveEvents)
    .leftJoin(members, eq(members.id, actorId))
    .where(buildTimelineFilter(request))
    .orderBy(createdAt, id);

  return events.map(event => ({
    ...event,
    isSelfDecision:
      ['approved', 'denied'].includes(event.kind) && event.actorId === request.memberId,
  }));
}
