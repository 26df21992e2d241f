import { and, eq, ne } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { insertRows } from '../../db/insertion.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { enqueueEmails, getAppUrl } from '../../mail/outbox.js';
import { publishPrivateChange } from '../../realtime/events.js';
import { members } from '../members/tables.js';
import { loadPreferences } from './preferences.js';
import { notifications } from './tables.js';

const queryAddresses = definePreparedQuery('addresses', ({ db, org }, { memberIds }) =>
  db
    .select({ id: members.id, email: members.email })
    .from(members)
    .where(
      and(
        eq(members.orgId, org.id),
        matchAny(members.id, memberIds),
        ne(members.status, 'inactive'),
      ),
    ),
);

async function getEmailByMemberId(context, memberIds) {
  const rows = await queryAddresses(context, { memberIds });
  return new Map(rows.map(row => [row.id, row.email]));
}

function buildEmail(context, address, { title, body, link, icalEvent }) {
  const text = `${body}\n\nOpen in Hourwell: ${getAppUrl(context, link)}`;
  return { to: address, subject: title, text, icalEvent };
}

/**
 * Delivers `{ memberId, category, title, body, link, icalEvent?, skipsEmail? }` items. Each reaches
 * the in-app list; the member's preferences decide on the e-mail and the phone alert. `link` is the
 * app path to open. Deactivated members are skipped.
 */
export async function sendNotifications(context, items) {
  const memberIds = items.map(item => item.memberId);
  const emailByMemberId = await getEmailByMemberId(context, memberIds);
  const getPreference = await loadPreferences(context, memberIds);
  const deliverableItems = items.filter(item => emailByMemberId.has(item.memberId));
  const createdAt = context.clock.now();

  const rows = deliverableItems.map(item => ({
    ...item,
    orgId: context.org.id,
    shouldAlert: getPreference(item.memberId, item.category).isAlertEnabled,
    createdAt,
  }));
  const emails = deliverableItems
    .filter(item => !item.skipsEmail && getPreference(item.memberId, item.category).isEmailEnabled)
    .map(item => buildEmail(context, emailByMemberId.get(item.memberId), item));
  await insertRows(context, notifications, rows);
  await enqueueEmails(context, emails);
  publishPrivateChange(context, [...emailByMemberId.keys()], ['notifications']);
}

/** Sends the same notification to each of `memberIds`. */
export function notifyMembers(context, memberIds, notification) {
  const items = [...new Set(memberIds)].map(memberId => ({ ...notification, memberId }));
  return sendNotifications(context, items);
}
