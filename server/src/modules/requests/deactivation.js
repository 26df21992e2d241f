import { and, eq, ne, or } from 'drizzle-orm';
import { publishMembersChange } from '../../realtime/events.js';
import { getMember } from '../members/lookup.js';
import { cancelPendingRequests } from './cancellation.js';
import { notifyDecision } from './notifications.js';
import { requests } from './tables.js';

/**
 * Cancels the pending swaps and changes that involve the locked `inactiveMember`. Their punch
 * corrections stay pending, because those decide their last pay.
 */
export async function cancelShiftRequests(context, inactiveMember) {
  const filter = and(
    ne(requests.kind, 'punchCorrection'),
    or(eq(requests.memberId, inactiveMember.id), eq(requests.colleagueId, inactiveMember.id)),
  );
  const comment = `${inactiveMember.fullName} is no longer on the schedule`;

  for (const request of await cancelPendingRequests(context, filter, comment)) {
    const member = await getMember(context, request.memberId);
    const colleague = request.colleagueId && (await getMember(context, request.colleagueId));
    await notifyDecision(context, { request, member, colleague });
    publishMembersChange(context, [member, colleague].filter(Boolean), ['requests']);
  }
}
