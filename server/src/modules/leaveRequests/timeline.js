import { and, eq } from 'drizzle-orm';
import { insertRows } from '../../db/insertion.js';
import { postRequestEntries } from '../leave/requestEntries.js';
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

/** Writes a change of `requests`, which is already saved, to their timelines and ledgers. */
export async function recordLeaveEvents(context, requests, { kind, comment }) {
  const { org, actor, clock } = context;
  const event = { orgId: org.id, kind, comment, actorId: actor?.id, createdAt: clock.now() };
  const rows = requests.map(({ id, days }) => ({ ...event, leaveRequestId: id, days }));
  await insertRows(context, leaveEvents, rows);
  await postRequestEntries(context, requests, ENTRY_KIND_BY_EVENT_KIND[kind]);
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
