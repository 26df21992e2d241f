import { and, eq, getTableColumns } from 'drizzle-orm';
import { getPermittedMember } from '../members/access.js';
import { hasReviewPermission } from '../members/approvers.js';
import { members } from '../members/tables.js';
import { getPunch } from '../punches/lookup.js';
import { punchRevisions } from '../punches/tables.js';
import { buildPunchRequestFilter } from '../requests/kinds/punchCorrection.js';
import { loadRequests } from '../requests/lookup.js';
import { addDeviceTimeEffects } from './reviewItems.js';

function listRevisions({ db, org }, punchId) {
  return db
    .select({ ...getTableColumns(punchRevisions), actorName: members.fullName })
    .from(punchRevisions)
    .innerJoin(members, eq(members.id, punchRevisions.actorId))
    .where(and(eq(punchRevisions.orgId, org.id), eq(punchRevisions.punchId, punchId)))
    .orderBy(punchRevisions.createdAt, punchRevisions.id);
}

export async function getPunchDetail(context, punchId) {
  const punch = await getPunch(context, punchId);
  const member = await getPermittedMember(context, 'records.read', punch.memberId);
  const [punchWithEffect] = await addDeviceTimeEffects(context, [punch]);

  return {
    ...punchWithEffect,
    fullName: member.fullName,
    history: await listRevisions(context, punchId),
    pendingRequests: await loadRequests(context, buildPunchRequestFilter(punch)),
    canReview: await hasReviewPermission(context, member),
  };
}
