import { getDateInZone } from '@hourwell/domain/time';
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

/** Sends one notification for `acceptedPunches`, which are of one member and oldest first. */
export function notifyLateSyncsAccepted(context, acceptedPunches) {
  const [firstPunch] = acceptedPunches;
  if (acceptedPunches.length === 1) {
    return notifyPunchRevised(context, firstPunch, { action: 'use_device_time' });
  }

  const timesText = acceptedPunches.map(punch => describePunchTimes(context, punch)).join('; ');
  return notifyReviewedMember(context, firstPunch.memberId, {
    title: `${acceptedPunches.length} punches accepted`,
    body: `${context.actor.fullName} ${WORDING_BY_ACTION.use_device_time.phrase}: ${timesText}.`,
    link: `/timesheet?date=${getDateInZone(firstPunch.inAt, context.org.timezone)}`,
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
