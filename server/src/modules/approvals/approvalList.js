import { and, eq, isNotNull } from 'drizzle-orm';
import { countLeaveRequests, selectLeaveRequestPage } from '../leaveRequests/lookup.js';
import { leaveRequests } from '../leaveRequests/tables.js';
import { assertPermission } from '../members/access.js';
import { buildDecisionFilter } from '../members/approvers.js';

const VIEWS = {
  pending: { filter: eq(leaveRequests.state, 'pending'), sortField: 'startDate' },
  history: { filter: isNotNull(leaveRequests.decidedAt), sortField: 'decidedAt', descending: true },
};

export async function listApprovals(context, query) {
  assertPermission(context, 'requests.decide');

  const view = VIEWS[query.view];
  const filter = and(view.filter, buildDecisionFilter(context));
  const page = await selectLeaveRequestPage(context, { ...view, filter, page: query });
  return { ...page, items: page.items.map(request => ({ ...request, kind: 'leave' })) };
}

/** Returns the number of requests that the caller may decide now, in total and by kind. */
export async function countApprovals(context) {
  assertPermission(context, 'requests.decide');

  const filter = and(VIEWS.pending.filter, buildDecisionFilter(context));
  const leave = await countLeaveRequests(context, filter);
  return { total: leave, leave };
}
