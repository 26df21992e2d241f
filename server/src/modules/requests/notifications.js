// Each function takes `{ request, member, colleague? }`: the request as saved, and its members.
import { isUnacceptedSwap } from '@hourwell/domain/requests/shiftRequests';
import { listApprovers } from '../members/approvers.js';
import { appendComment } from '../notifications/commentText.js';
import { notifyMembers } from '../notifications/delivery.js';
import { describeShiftTimes } from '../shifts/notifications.js';
import { handlerByKind } from './kinds/index.js';

function sendNotification(context, request, memberIds, { titleSuffix, body }) {
  const { title, category } = handlerByKind[request.kind];
  return notifyMembers(context, memberIds, {
    category,
    title: `${title} ${titleSuffix}`,
    body,
    link: `/requests/${request.id}`,
  });
}

function describeRequest(context, { request, colleague }) {
  return handlerByKind[request.kind].describeRequest(context, request, colleague);
}

/** `action` is what the caller did, such as 'approved', and `possessive` names the requester. */
function describeAction(context, subject, action, possessive) {
  const description = describeRequest(context, subject);
  const summary = `${context.actor.fullName} ${action} ${possessive} request to ${description}.`;
  return { titleSuffix: action, body: appendComment(summary, subject.request.comment) };
}

async function listApproverIds(context, member) {
  return (await listApprovers(context, member)).map(approver => approver.id);
}

export function notifyColleague(context, { request, member }) {
  const shiftText = describeShiftTimes(context, request.snapshot.shift);
  return sendNotification(context, request, [request.colleagueId], {
    titleSuffix: `from ${member.fullName}`,
    body: appendComment(`${member.fullName} asks you to take ${shiftText}.`, request.reason),
  });
}

export async function notifyApprovers(context, subject) {
  const { request, member } = subject;
  const summary = `${member.fullName} asks to ${describeRequest(context, subject)}.`;
  await sendNotification(context, request, await listApproverIds(context, member), {
    titleSuffix: `from ${member.fullName}`,
    body: appendComment(summary, request.reason),
  });
}

export function notifyRequester(context, subject, action) {
  const text = describeAction(context, subject, action, 'your');
  return sendNotification(context, subject.request, [subject.member.id], text);
}

/** Tells the colleague of a swap, and `approverIds`, how the request ended. */
function notifyOutcome(context, subject, approverIds = []) {
  const { request, member } = subject;
  const memberIds = [request.colleagueId, ...approverIds].filter(Boolean);
  const text = describeAction(context, subject, request.state, `${member.fullName}’s`);
  return sendNotification(context, request, memberIds, text);
}

export async function notifyDecision(context, subject) {
  await notifyRequester(context, subject, subject.request.state);
  await notifyOutcome(context, subject);
}

export async function notifyCancellation(context, subject) {
  const { request, member } = subject;
  const approverIds = isUnacceptedSwap(request) ? [] : await listApproverIds(context, member);
  await notifyOutcome(context, subject, approverIds);
}
