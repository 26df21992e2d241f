import { and, count, eq, notExists, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { matchAny } from '../../db/filters.js';
import { selectPage } from '../../db/pagination.js';
import { assertPermission, buildSearchFilter } from '../members/access.js';
import { buildDecisionFilter, buildReviewFilter } from '../members/approvers.js';
import { members } from '../members/tables.js';
import { pendingConflictFilter } from '../punches/conflicts.js';
import { buildUnreviewedFlagFilter, getPunches } from '../punches/lookup.js';
import { punches, taps } from '../punches/tables.js';
import {
  buildPunchRequestFilter,
  pendingCorrectionFilter,
} from '../requests/kinds/punchCorrection.js';
import { loadRequests } from '../requests/lookup.js';
import { requests } from '../requests/tables.js';
import { addDeviceTimeEffects, loadReviewConflicts } from './reviewItems.js';

function selectEntries({ db, org }, { type, table, receivedAt, filter }) {
  return db
    .select({
      type: sql`${type}::text`.as('type'),
      id: table.id,
      memberId: table.memberId,
      fullName: members.fullName,
      receivedAt: sql`${receivedAt}`.mapWith(receivedAt).as('received_at'),
    })
    .from(table)
    .innerJoin(members, eq(members.id, table.memberId))
    .where(and(eq(table.orgId, org.id), filter));
}

/** Returns a subquery of what the caller can review. A pending correction stands in for its punch. */
function buildEntrySubquery(context, searchFilter) {
  const reviewFilter = and(buildReviewFilter(context), searchFilter);
  const hasNoCorrection = notExists(
    context.db.select().from(requests).where(buildPunchRequestFilter(punches)),
  );

  return unionAll(
    selectEntries(context, {
      type: 'punch',
      table: punches,
      receivedAt: punches.inAt,
      filter: and(buildUnreviewedFlagFilter(context), hasNoCorrection, reviewFilter),
    }),
    selectEntries(context, {
      type: 'conflict',
      table: taps,
      receivedAt: taps.receivedAt,
      filter: and(pendingConflictFilter, reviewFilter),
    }),
    selectEntries(context, {
      type: 'request',
      table: requests,
      receivedAt: requests.createdAt,
      filter: and(pendingCorrectionFilter, buildDecisionFilter(context), searchFilter),
    }),
  ).as('entries');
}

async function loadItems(context, entries) {
  const filterByType = type => entries.filter(entry => entry.type === type);
  const listIds = type => filterByType(type).map(entry => entry.id);
  const records = [
    ...(await addDeviceTimeEffects(context, await getPunches(context, listIds('punch')))),
    ...(await loadReviewConflicts(context, filterByType('conflict'))),
    ...(await loadRequests(context, matchAny(requests.id, listIds('request')))),
  ];

  const recordById = new Map(records.map(record => [record.id, record]));
  // Another reviewer can close a conflict between the two queries.
  return entries
    .filter(({ id }) => recordById.has(id))
    .map(({ id, type, fullName }) => ({ ...recordById.get(id), type, fullName }));
}

/** Lists flagged punches, conflicts and correction requests in the order of their arrival. */
export async function listReviewItems(context, query) {
  assertPermission(context, 'team.manage');
  const entries = buildEntrySubquery(context, await buildSearchFilter(context, query));

  const page = await selectPage(context.db.select().from(entries), {
    sortKey: { receivedAt: entries.receivedAt, id: entries.id },
    page: query,
  });
  return { ...page, items: await loadItems(context, page.items) };
}

export async function countReviewItems(context) {
  assertPermission(context, 'team.manage');
  const [result] = await context.db.select({ count: count() }).from(buildEntrySubquery(context));
  return result;
}
