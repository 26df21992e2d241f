import { listApprovers } from '../members/approvers.js';
import { appendComment } from '../notifications/commentText.js';
import { notifyMembers } from '../notifications/delivery.js';
import { handlerByKind } from './kinds/index.js';

export async function notifyApprovers(context, request, member) {
  const { title, category, describeRequest } = handlerByKind[request.kind];
  const approverIds = (await listApprovers(context, member)).map(approver => approver.id);
  const summary = `${member.fullName} asks to ${describeRequest(context, request)}.`;

  await notifyMembers(context, approverIds, {
    category,
    title: `${title} from ${member.fullName}`,
    body: appendComment(summary, request.reason),
    link: `/requests/${request.id}`,
  });
}

export function notifyRequester(context, request) {
  const { title, category, describeRequest } = handlerByKind[request.kind];
  const description = describeRequest(context, request);
  const summary = `${context.actor.fullName} ${request.state} your request to ${description}.`;

  return notifyMembers(context, [request.memberId], {
    category,
    title: `${title} ${request.state}`,
    body: appendComment(summary, request.comment),
    link: `/requests/${request.id}`,
  });
}
