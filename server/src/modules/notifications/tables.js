import { NOTIFICATION_CATEGORIES } from '@hourwell/domain/notifications/schemas';
import { isNull } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../../db/columns.js';
import { defineMemberIdColumn } from '../members/tables.js';
import { defineOrgIdColumn } from '../orgs/tables.js';

export const notificationCategory = pgEnum('notification_category', NOTIFICATION_CATEGORIES);

export const notifications = pgTable(
  'notifications',
  {
    id: defineIdColumn(),
    orgId: defineOrgIdColumn(),
    memberId: defineMemberIdColumn().notNull(),
    category: notificationCategory().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    // The app path that the notification opens.
    link: text().notNull(),
    // Whether the phone also shows it as a system notification, by the member's toggles.
    shouldAlert: boolean().notNull().default(true),
    createdAt: defineInstantColumn().notNull(),
    readAt: defineInstantColumn(),
  },
  table => [
    index().on(table.memberId, table.createdAt, table.id),
    index('notifications_unread_index').on(table.memberId).where(isNull(table.readAt)),
  ],
);

/** A category without a row has both channels enabled. */
export const notificationPreferences = pgTable(
  'notification_preferences',
  {
    orgId: defineOrgIdColumn(),
    memberId: defineMemberIdColumn().notNull(),
    category: notificationCategory().notNull(),
    isEmailEnabled: boolean().notNull().default(true),
    isAlertEnabled: boolean().notNull().default(true),
  },
  table => [primaryKey({ columns: [table.memberId, table.category] })],
);
