import { and, eq } from 'drizzle-orm';
import { selectLeaveRequestPage } from '../leaveRequests/lookup.js';
import { leaveRequests } from '../leaveRequests/tables.js';
import { assertPermission } from '../members/access.js';
import { buildDecisionFilter } from '../members/approvers.js';

export function listApprovals(context, page) {
  assertPermission(context, 'requests.decide');
  const filter = and(eq(leaveRequests.state, 'pending'), buildDecisionFilter(context));
  return selectLeaveRequestPage(context, filter, page);
}
