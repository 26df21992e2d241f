import { and, eq, isNotNull } from 'drizzle-orm';
import { selectPage } from '../../db/pagination.js';
import { ConflictError, requireRecord } from '../../errors.js';
import { buildListFilter } from '../members/access.js';
import { members } from '../members/tables.js';
import { taps } from './tables.js';

/** The condition on `taps` that selects the conflicts that still need a review. */
export const pendingConflictFilter = eq(taps.conflictState, 'pending');

export function selectConflicts({ db }) {
  return db
    .select({
      id: taps.id,
      memberId: taps.memberId,
      fullName: members.fullName,
      clientId: taps.clientId,
      kind: taps.kind,
      deviceTime: taps.deviceTime,
      receivedAt: taps.receivedAt,
      queuedMs: taps.queuedMs,
      note: taps.note,
      state: taps.conflictState,
      punchId: taps.punchId,
      reviewerId: taps.reviewerId,
      reviewedAt: taps.reviewedAt,
      comment: taps.reviewComment,
    })
    .from(taps)
    .innerJoin(members, eq(members.id, taps.memberId));
}

export async function getConflict(context, conflictId) {
  const [conflict] = await selectConflicts(context).where(
    and(eq(taps.orgId, context.org.id), eq(taps.id, conflictId), isNotNull(taps.conflictState)),
  );
  return requireRecord(conflict, 'Conflict', conflictId);
}

export async function listConflicts(context, query) {
  return selectPage(selectConflicts(context), {
    where: and(
      eq(taps.orgId, context.org.id),
      query.state ? eq(taps.conflictState, query.state) : isNotNull(taps.conflictState),
      await buildListFilter(context, 'records.read', query),
    ),
    sortKey: { deviceTime: taps.deviceTime, id: taps.id },
    descending: true,
    page: query,
  });
}

/** Records a review of the conflict: it led to the punch `punchId`, or else was dismissed. */
export async function closeConflict({ db, actor, clock }, conflictId, { punchId, comment }) {
  const { rowCount } = await db
    .update(taps)
    .set({
      conflictState: punchId ? 'resolved' : 'dismissed',
      punchId,
      reviewerId: actor.id,
      reviewedAt: clock.now(),
      reviewComment: comment,
    })
    .where(and(eq(taps.id, conflictId), pendingConflictFilter));
  if (rowCount === 0) {
    throw new ConflictError('already_reviewed', `Conflict ${conflictId} is not pending.`);
  }
}
