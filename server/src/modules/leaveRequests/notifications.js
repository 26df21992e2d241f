import { formatDateRange, formatDays } from '@hourwell/domain/format';
import { listApprovers } from '../members/approvers.js';
import { notifyMembers } from '../notifications/delivery.js';

function describeRequest({ startDate, endDate, days }) {
  return `${formatDateRange(startDate, endDate)} (${formatDays(days)})`;
}

export async function notifyApprovers(context, request, member) {
  const approverIds = (await listApprovers(context, member)).map(approver => approver.id);
  await notifyMembers(context, approverIds, {
    category: 'leave',
    title: `${member.fullName} asked for leave`,
    body: describeRequest(request),
    link: '/approvals',
  });
}

export function notifyRequester(context, request) {
  const summary = `${context.actor.fullName} ${request.state} ${describeRequest(request)}.`;
  return notifyMembers(context, [request.memberId], {
    category: 'leave',
    title: `Leave ${request.state}`,
    body: request.comment ? `${summary} “${request.comment}”` : summary,
    link: '/leave/requests',
  });
}
