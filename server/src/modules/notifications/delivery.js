import { and, eq, ne } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { insertRows } from '../../db/insertion.js';
import { enqueueEmails, getAppUrl } from '../../mail/outbox.js';
import { publishPrivateChange } from '../../realtime/events.js';
import { members } from '../members/tables.js';
import { notifications } from './tables.js';

async function getEmailByMemberId({ db, org }, memberIds) {
  const rows = await db
    .select({ id: members.id, email: members.email })
    .from(members)
    .where(
      and(
        eq(members.orgId, org.id),
        matchAny(members.id, memberIds),
        ne(members.status, 'inactive'),
      ),
    );
  return new Map(rows.map(row => [row.id, row.email]));
}

/**
 * Delivers `{ memberId, category, title, body, link, icalEvent? }` items in the app and by e-mail.
 * `link` is the app path to open. Deactivated members are skipped.
 */
export async function sendNotifications(context, items) {
  const memberIds = items.map(item => item.memberId);
  const emailByMemberId = await getEmailByMemberId(context, memberIds);
  const deliverableItems = items.filter(item => emailByMemberId.has(item.memberId));
  const createdAt = context.clock.now();

  const rows = deliverableItems.map(item => ({ ...item, orgId: context.org.id, createdAt }));
  const emails = deliverableItems.map(({ memberId, title, body, link, icalEvent }) => ({
    to: emailByMemberId.get(memberId),
    subject: title,
    text: `${body}\n\nOpen in Hourwell: ${getAppUrl(context, link)}`,
    icalEvent,
  }));
  await insertRows(context, notifications, rows);
  await enqueueEmails(context, emails);
  publishPrivateChange(context, [...emailByMemberId.keys()], ['notifications']);
}

/** Sends the same notification to each of `memberIds`. */
export function notifyMembers(context, memberIds, notification) {
  const items = [...new Set(memberIds)].map(memberId => ({ ...notification, memberId }));
  return sendNotifications(context, items);
}
