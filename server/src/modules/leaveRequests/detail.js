import { explainDates } from '@hourwell/domain/leaveRequests/chargedDates';
import { isActiveRequest, isCancellableByRequester } from '@hourwell/domain/leaveRequests/rules';
import { getRequest } from '../approvals/decisions.js';
import { listHolidaysInRange } from '../holidays/lookup.js';
import { getLeaveType } from '../leave/types.js';
import { getPermittedMember } from '../members/access.js';
import { hasDecisionPermission, listApprovers } from '../members/approvers.js';
import { getToday } from '../orgs/calendar.js';
import { attachChargedDates } from './storage.js';
import { leaveRequests } from './tables.js';
import { listLeaveEvents } from './timeline.js';

async function getAllowedActions(context, request, member) {
  const isApprover = await hasDecisionPermission(context, member);
  const canShorten = isApprover && isActiveRequest(request);
  const canCancelOwn =
    member.id === context.actor.id && isCancellableByRequester(request, getToday(context));

  return {
    canDecide: isApprover && request.state === 'pending',
    canCancel: canShorten || canCancelOwn,
    canShorten: canShorten && request.days > 1,
  };
}

async function listRequestDates(context, request) {
  const [{ chargedDates }] = await attachChargedDates(context, [request]);
  const range = { from: request.startDate, to: request.endDate };
  return explainDates(request, chargedDates, await listHolidaysInRange(context, range));
}

export async function getLeaveRequestDetail(context, requestId) {
  const request = await getRequest(context, leaveRequests, requestId);
  const member = await getPermittedMember(context, 'records.read', request.memberId);
  const leaveType = await getLeaveType(context, request.leaveTypeId);
  const timeline = await listLeaveEvents(context, request);

  return {
    ...request,
    fullName: member.fullName,
    leaveTypeName: leaveType.name,
    deciderName: timeline.find(event => event.actorId === request.deciderId)?.actorName ?? null,
    approvers: request.state === 'pending' ? await listApprovers(context, member) : [],
    dates: await listRequestDates(context, request),
    timeline,
    ...(await getAllowedActions(context, request, member)),
  };
}
