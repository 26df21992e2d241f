import { LONG_SESSION_MS } from '@hourwell/domain/punches/flags';
import { and, eq, lt } from 'drizzle-orm';
import { runTransaction } from '../../db/transaction.js';
import { runForEachOrg } from '../../jobs/orgTasks.js';
import { publishMemberChange } from '../../realtime/events.js';
import { listApprovers } from '../members/approvers.js';
import { lockMember } from '../members/lookup.js';
import { sendNotifications } from '../notifications/delivery.js';
import { describeInstant } from './descriptions.js';
import { punches } from './tables.js';

function buildUnnotifiedFilter({ clock, org }) {
  return and(
    eq(punches.orgId, org.id),
    eq(punches.status, 'open'),
    eq(punches.isLongSessionNotified, false),
    lt(punches.inAt, new Date(clock.now() - LONG_SESSION_MS)),
  );
}

async function notifyLongSession(context, { id, memberId }) {
  const member = await lockMember(context, memberId);
  const [punch] = await context.db
    .update(punches)
    .set({ isLongSessionNotified: true })
    .where(and(eq(punches.id, id), buildUnnotifiedFilter(context)))
    .returning();
  if (!punch) {
    return;
  }

  const notification = {
    category: 'punches',
    body: `The punch of ${describeInstant(context, punch.inAt)} has been open for over 16 hours.`,
    link: `/punches/${id}`,
  };
  const approvers = await listApprovers(context, member);
  await sendNotifications(context, [
    { ...notification, memberId, title: 'You are still punched in' },
    ...approvers.map(approver => ({
      ...notification,
      memberId: approver.id,
      title: `${member.fullName} is still punched in`,
    })),
  ]);
  publishMemberChange(context, member, ['punches']);
}

export function notifyLongSessions(context) {
  return runForEachOrg(context, async orgContext => {
    const longPunches = await orgContext.db
      .select()
      .from(punches)
      .where(buildUnnotifiedFilter(orgContext));
    for (const punch of longPunches) {
      await runTransaction(orgContext, txContext => notifyLongSession(txContext, punch));
    }
  });
}

export const punchTasks = [
  { name: 'notify_long_sessions', handler: notifyLongSessions, cron: '*/10 * * * *' },
];
