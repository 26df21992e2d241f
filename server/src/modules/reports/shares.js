import { getPermissionScope } from '@hourwell/domain/permissions';
import { and, arrayContains, eq, getTableColumns } from 'drizzle-orm';
import { selectPage } from '../../db/pagination.js';
import { ForbiddenError, requireRecord } from '../../errors.js';
import { assertPermission } from '../members/access.js';
import { members } from '../members/tables.js';
import { reportShareItems, reportShares } from './tables.js';

function selectShares({ db }) {
  return db
    .select({ ...getTableColumns(reportShares), senderName: members.fullName })
    .from(reportShares)
    .innerJoin(members, eq(members.id, reportShares.senderId));
}

function hasOrgScope({ actor }) {
  return getPermissionScope(actor, 'reports.read') === 'all';
}

/** Follows the caller's current role, so a demoted recipient or sender loses a wider snapshot. */
function assertSharePermission(context, { id, senderId, snapshot }) {
  assertPermission(context, 'reports.read');
  const isOwnTeamShare = senderId === context.actor.id && snapshot.scope === 'team';
  if (!hasOrgScope(context) && !isOwnTeamShare) {
    throw new ForbiddenError('forbidden', `Report share ${id} is outside the caller's scope.`);
  }
}

/** Returns a share whose `snapshot` holds one page of its items. */
export async function getShare(context, shareId, page) {
  const { db, org } = context;
  const [share] = await selectShares(context).where(
    and(eq(reportShares.orgId, org.id), eq(reportShares.id, shareId)),
  );
  assertSharePermission(context, requireRecord(share, 'Report share', shareId));

  const { items: rows, nextCursor } = await selectPage(db.select().from(reportShareItems), {
    where: and(eq(reportShareItems.orgId, org.id), eq(reportShareItems.shareId, shareId)),
    sortKey: { itemIndex: reportShareItems.itemIndex },
    page,
  });
  return {
    ...share,
    snapshot: { ...share.snapshot, items: rows.map(row => row.item), nextCursor },
  };
}

/** Lists the shares that the caller received, the newest first, without their items. */
export async function listReceivedShares(context, page) {
  assertPermission(context, 'reports.read');
  if (!hasOrgScope(context)) {
    return { items: [], nextCursor: null };
  }

  return selectPage(selectShares(context), {
    where: and(
      eq(reportShares.orgId, context.org.id),
      arrayContains(reportShares.recipientIds, [context.actor.id]),
    ),
    sortKey: { sentAt: reportShares.sentAt, id: reportShares.id },
    descending: true,
    page,
  });
}
