import { NOTIFICATION_CATEGORIES } from '@hourwell/domain/notifications/schemas';
import { and, eq } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { publishPrivateChange } from '../../realtime/events.js';
import { notificationPreferences } from './tables.js';

const queryPreferences = definePreparedQuery('preferences', ({ db, org }, { memberIds }) =>
  db
    .select()
    .from(notificationPreferences)
    .where(
      and(
        eq(notificationPreferences.orgId, org.id),
        matchAny(notificationPreferences.memberId, memberIds),
      ),
    ),
);

/** Returns `getPreference(memberId, category)` for any of `memberIds`. */
export async function loadPreferences(context, memberIds) {
  const rows = await queryPreferences(context, { memberIds });
  const rowByKey = new Map(rows.map(row => [`${row.memberId}:${row.category}`, row]));

  return function getPreference(memberId, category) {
    const row = rowByKey.get(`${memberId}:${category}`);
    const { isEmailEnabled = true, isAlertEnabled = true } = row ?? {};
    return { category, isEmailEnabled, isAlertEnabled };
  };
}

export async function listPreferences(context) {
  const getPreference = await loadPreferences(context, [context.actor.id]);
  return NOTIFICATION_CATEGORIES.map(category => getPreference(context.actor.id, category));
}

export async function updatePreference(context, category, changes) {
  const { db, org, actor } = context;
  const [{ isEmailEnabled, isAlertEnabled }] = await db
    .insert(notificationPreferences)
    .values({ orgId: org.id, memberId: actor.id, category, ...changes })
    .onConflictDoUpdate({
      target: [notificationPreferences.memberId, notificationPreferences.category],
      // `category` keeps the clause valid when `changes` is empty.
      set: { category, ...changes },
    })
    .returning();

  publishPrivateChange(context, [actor.id], ['notifications']);
  return { category, isEmailEnabled, isAlertEnabled };
}
