import { RECIPIENT_ROLES } from '@hourwell/domain/reports/schemas';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { matchAny } from '../../db/filters.js';
import { selectPage } from '../../db/pagination.js';
import { ConflictError, requireRecord } from '../../errors.js';
import { assertPermission } from '../members/access.js';
import { memberSortKey } from '../members/lookup.js';
import { members } from '../members/tables.js';

const recipientFilter = and(inArray(members.role, RECIPIENT_ROLES), ne(members.status, 'inactive'));

/** Lists those to whom a report can be forwarded, except the caller. */
export function listRecipients(context, page) {
  assertPermission(context, 'reports.read');
  const { actor, db, org } = context;

  return selectPage(db.select({ ...memberSortKey, role: members.role }).from(members), {
    where: and(eq(members.orgId, org.id), recipientFilter, ne(members.id, actor.id)),
    sortKey: memberSortKey,
    page,
  });
}

export async function assertRecipients({ db, org }, recipientIds) {
  const rows = await db
    .select({ id: members.id, fullName: members.fullName, isEligible: recipientFilter })
    .from(members)
    .where(and(eq(members.orgId, org.id), matchAny(members.id, recipientIds)));
  const memberById = new Map(rows.map(member => [member.id, member]));

  for (const id of recipientIds) {
    const { fullName, isEligible } = requireRecord(memberById.get(id), 'Member', id);
    if (!isEligible) {
      throw new ConflictError(
        'invalid_report_recipient',
        `Member ${id} is deactivated, or has a role other than "hod" and "admin".`,
        { memberId: id, fullName },
      );
    }
  }
}
