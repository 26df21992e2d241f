import { and, eq, gt } from 'drizzle-orm';
import { publishMemberChange } from '../../realtime/events.js';
import { getToday } from '../orgs/calendar.js';
import { saveCancellation } from './cancellation.js';
import { LEAVE_TOPICS } from './realtime.js';
import { saveShortening } from './shortening.js';
import { attachChargedDates, listActiveRequests } from './storage.js';
import { leaveRequests } from './tables.js';

/**
 * Cancels the member's leave after today, and ends leave that is under way today. Call it in the
 * transaction that deactivates the member, while holding their lock.
 */
export async function cancelFutureLeave(context, member) {
  const today = getToday(context);
  const comment = 'Employment ended';
  const requests = await listActiveRequests(
    context,
    and(eq(leaveRequests.memberId, member.id), gt(leaveRequests.endDate, today)),
  );

  for (const request of await attachChargedDates(context, requests)) {
    if (request.chargedDates.some(({ date }) => date <= today)) {
      const { startDate } = request;
      await saveShortening(context, request, { startDate, endDate: today, comment });
    } else {
      await saveCancellation(context, request, comment);
    }
  }
  publishMemberChange(context, member, LEAVE_TOPICS);
}
