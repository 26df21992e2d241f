import { listApprovers } from '../members/approvers.js';
import { notifyMembers } from '../notifications/delivery.js';
import { describeInstant } from './descriptions.js';
import { findOpenPunch } from './lookup.js';

/**
 * Asks the approvers of a deactivated member to close the member's open punch. The time of the
 * deactivation is not the end of the work, so closing the punch then would record wrong hours.
 */
export async function notifyOpenPunch(context, member) {
  const punch = await findOpenPunch(context, member.id);
  if (!punch) {
    return;
  }

  const approverIds = (await listApprovers(context, member)).map(approver => approver.id);
  await notifyMembers(context, approverIds, {
    category: 'punches',
    title: `Close ${member.fullName}’s last punch`,
    body:
      `${member.fullName} was deactivated while punched in. The punch of ` +
      `${describeInstant(context, punch.inAt)} counts no hours until you enter its end.`,
    link: `/punches/${punch.id}`,
  });
}
