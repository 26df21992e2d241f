import { formatDateRange, formatDays } from '@hourwell/domain/format';
import { listApprovers } from '../members/approvers.js';
import { appendComment } from '../notifications/commentText.js';
import { notifyMembers, sendNotifications } from '../notifications/delivery.js';
import { buildCalendarFile } from './calendarFile.js';

function describeRequest({ startDate, endDate, days }) {
  return `${formatDateRange(startDate, endDate)} (${formatDays(days)})`;
}

function buildNotification(request, { title, summary, comment }) {
  return {
    category: 'leave',
    title,
    body: appendComment(summary, comment),
    link: `/leave/requests/${request.id}`,
  };
}

export async function notifyApprovers(context, { request, member }, { title, comment }) {
  const approverIds = (await listApprovers(context, member)).map(approver => approver.id);
  const summary = describeRequest(request);
  await notifyMembers(
    context,
    approverIds,
    buildNotification(request, { title, summary, comment }),
  );
}

/** `kind` is the timeline event's, which is also the verb of the text. */
export async function notifyRequester(
  context,
  { request, member, wasApproved },
  { kind, comment },
) {
  const actorName = context.actor.id === member.id ? 'You' : context.actor.fullName;
  const verb = kind === 'shortened' ? 'shortened your leave to' : kind;
  const summary = `${actorName} ${verb} ${describeRequest(request)}.`;
  const hasCalendarEvent = wasApproved || request.state === 'approved';

  await notifyMembers(context, [member.id], {
    ...buildNotification(request, { title: `Leave ${kind}`, summary, comment }),
    icalEvent: hasCalendarEvent ? await buildCalendarFile(context, request, member) : undefined,
  });
}

/** Each of `requests` has its new `days` and its `previousDays`. `cause` starts the text. */
export function notifyRecounts(context, requests, cause) {
  const items = requests.map(request => {
    const { memberId, startDate, endDate, days, previousDays } = request;
    const result =
      days === previousDays
        ? `still counts ${formatDays(days)}, on other dates`
        : `now counts ${formatDays(days)} instead of ${formatDays(previousDays)}`;
    const summary = `${cause}, so ${formatDateRange(startDate, endDate)} ${result}.`;
    return { ...buildNotification(request, { title: 'Leave recounted', summary }), memberId };
  });
  return sendNotifications(context, items);
}
