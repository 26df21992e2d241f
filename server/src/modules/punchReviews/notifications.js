import { appendComment } from '../notifications/commentText.js';
import { notifyMembers } from '../notifications/delivery.js';
import { describeInstant, describePunchTimes } from '../punches/descriptions.js';

const WORDING_BY_ACTION = {
  use_device_time: { title: 'Punch accepted', phrase: 'accepted the times from your device' },
  keep_server_time: { title: 'Punch reviewed', phrase: 'kept the recorded times' },
  add: { title: 'Punch added', phrase: 'added a punch for you' },
  edit: { title: 'Punch changed', phrase: 'changed your punch' },
  close: { title: 'Punch closed', phrase: 'closed your punch' },
  void: { title: 'Punch voided', phrase: 'voided your punch' },
};

async function notifyReviewedMember(context, memberId, notification) {
  if (memberId !== context.actor.id) {
    await notifyMembers(context, [memberId], { ...notification, category: 'punches' });
  }
}

export function notifyPunchRevised(context, punch, { action, reason }) {
  const { title, phrase } = WORDING_BY_ACTION[action];
  const summary = `${context.actor.fullName} ${phrase}: ${describePunchTimes(context, punch)}.`;
  return notifyReviewedMember(context, punch.memberId, {
    title,
    body: appendComment(summary, reason),
    link: `/punches/${punch.id}`,
  });
}

export function notifyConflictDismissed(context, { memberId, kind, deviceTime, comment }) {
  const tapText = `punch-${kind} of ${describeInstant(context, deviceTime)}`;
  return notifyReviewedMember(context, memberId, {
    title: `Punch-${kind} dismissed`,
    body: appendComment(`${context.actor.fullName} dismissed your ${tapText}.`, comment),
    link: '/requests?tab=conflicts',
  });
}
