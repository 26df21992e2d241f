// The steps that leave requests and shift or punch requests share. `table` is a table with the
// columns of `defineRequestColumns`.
import { and, eq } from 'drizzle-orm';
import { ConflictError, requireRecord } from '../../errors.js';
import { getMember, lockMembers } from '../members/lookup.js';

export async function getRequest({ db, org }, table, requestId) {
  const [request] = await db
    .select()
    .from(table)
    .where(and(eq(table.orgId, org.id), eq(table.id, requestId)));
  return requireRecord(request, 'Request', requestId);
}

/**
 * Locks the request's member and, for a swap, its colleague. One statement locks both, so opposite
 * swaps cannot deadlock. Returns `{ request, member, colleague? }` as read under that lock.
 */
export async function lockRequest(context, table, requestId) {
  const { memberId, colleagueId } = await getRequest(context, table, requestId);
  const [member, colleague] = await lockMembers(context, [memberId, colleagueId].filter(Boolean));
  return { member, colleague, request: await getRequest(context, table, requestId) };
}

/** The error's details say who decided first, and how. */
export async function assertRequestState(context, request, expectedStates) {
  const { id, state, deciderId, comment } = request;
  if (!expectedStates.includes(state)) {
    const decider = deciderId && (await getMember(context, deciderId));
    throw new ConflictError(
      'already_decided',
      `Request ${id} has state "${state}", expected "${expectedStates.join('" or "')}".`,
      { state, deciderName: decider?.fullName, comment },
    );
  }
}

export function assertRequestPending(context, request) {
  return assertRequestState(context, request, ['pending']);
}

export async function updateRequest({ db }, table, requestId, fields) {
  const [request] = await db.update(table).set(fields).where(eq(table.id, requestId)).returning();
  return request;
}

export function saveDecision(context, table, requestId, { decision, comment }) {
  return updateRequest(context, table, requestId, {
    state: decision,
    comment,
    deciderId: context.actor.id,
    decidedAt: context.clock.now(),
  });
}
