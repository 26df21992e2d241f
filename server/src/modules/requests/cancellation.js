import { and, eq } from 'drizzle-orm';
import { saveDecision } from '../approvals/decisions.js';
import { requests } from './tables.js';

/**
 * Cancels and returns the pending requests that match `filter`. The transaction holds the lock of
 * each one's member or colleague. Checks no permission, and notifies nobody.
 */
export async function cancelPendingRequests(context, filter, comment) {
  const pendingRequests = await context.db
    .select({ id: requests.id })
    .from(requests)
    .where(and(eq(requests.orgId, context.org.id), eq(requests.state, 'pending'), filter));

  const cancelledRequests = [];
  for (const { id } of pendingRequests) {
    cancelledRequests.push(
      await saveDecision(context, requests, id, { decision: 'cancelled', comment }),
    );
  }
  return cancelledRequests;
}
